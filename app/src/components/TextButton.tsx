import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import type { Tone } from '../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** For a label that needs context, such as "Edit". */
  accessibilityLabel?: string;
  tone?: Tone;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  tone = 'primary',
  className,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={cx('max-w-full rounded-tile', className)}
      contentClassName="min-h-touch min-w-touch items-center justify-center px-2"
    >
      <AppText variant="callout" font="bold" color={tone} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
