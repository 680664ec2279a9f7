import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

interface StepSummaryProps {
  value: string;
  caption: string;
  captionColor?: 'muted' | 'primary' | 'warning' | 'danger';
}

/** The running result of a step, beside its Next button. */
export function StepSummary({
  value,
  caption,
  captionColor = 'muted',
}: StepSummaryProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View>
      <AppText variant={isCompact ? 'figure' : 'title'}>{value}</AppText>
      <AppText
        variant="subtitle"
        font={captionColor === 'muted' ? 'regular' : 'bold'}
        color={captionColor}
      >
        {caption}
      </AppText>
    </View>
  );
}
