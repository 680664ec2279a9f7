import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { Hemisphere } from '../../models/site/coordinateInputs';
import { AXES, type Axis } from '../../models/site/parseCoordinate';

interface HemisphereControlProps<ControlAxis extends Axis> {
  axis: ControlAxis;
  value: Hemisphere<ControlAxis>;
  onChange: (hemisphere: Hemisphere<ControlAxis>) => void;
}

/** Sits inside a coordinate's field, in place of the minus key that a number pad lacks. */
export function HemisphereControl<ControlAxis extends Axis>({
  axis,
  value,
  onChange,
}: HemisphereControlProps<ControlAxis>): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t(`site.hemispheres.${axis}`)} className="flex-row">
      {AXES[axis].hemispheres.map((hemisphere) => {
        const isSelected = hemisphere === value;
        return (
          <Touchable
            key={hemisphere}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(hemisphere)}
            className="rounded-field"
            contentClassName="min-h-touch min-w-touch p-1"
          >
            <View
              className={cx(
                'grow items-center justify-center rounded-xl',
                isSelected ? 'bg-primary' : 'bg-tint',
              )}
            >
              <AppText variant="callout" font="bold" color={isSelected ? 'onPrimary' : 'primary'}>
                {hemisphere}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
