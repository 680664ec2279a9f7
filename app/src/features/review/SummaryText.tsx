import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { joinFacts, type OptionalText } from '../../lib/joinFacts';

interface SummaryTextProps {
  title: string;
  facts: readonly OptionalText[];
}

export function SummaryText({ title, facts }: SummaryTextProps): ReactNode {
  const caption = joinFacts(facts);
  return (
    <View accessible>
      <AppText font="semibold">{title}</AppText>
      {caption !== '' && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
    </View>
  );
}
