import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  descriptionFont?: AppTextProps['font'];
  icon?: LucideIcon;
  iconHexColor?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a list of which one is selected. */
export function OptionRow({
  label,
  description,
  descriptionFont,
  icon,
  iconHexColor,
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={cx('rounded-field', isSelected ? 'bg-tint' : 'bg-card')}
      contentClassName="min-h-14 flex-row items-center gap-3 px-3 py-2"
    >
      {icon && <IconTile icon={icon} hexColor={iconHexColor} />}
      <View className="flex-1">
        <AppText font="semibold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted" font={descriptionFont}>
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={Check} />}
    </Touchable>
  );
}
