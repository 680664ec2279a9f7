import type { ReactNode } from 'react';
import { AppText } from '../../../app/src/components/AppText';
import { Touchable } from '../../../app/src/components/Touchable';

interface GridOptionProps {
  text: string;
  label?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function GridOption({
  text,
  label,
  isSelected,
  isDisabled,
  onPress,
}: GridOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={isSelected ? 'rounded-field bg-primary' : 'rounded-field'}
      contentClassName="min-h-touch items-center justify-center"
    >
      <AppText font="semibold" color={isSelected ? 'onPrimary' : 'foreground'}>
        {text}
      </AppText>
    </Touchable>
  );
}
