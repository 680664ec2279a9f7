import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

const CREDIT_IDS = [
  'coastlines',
  'geography',
  'towns',
  'depths',
  'species',
  'litterCodes',
  'countries',
  'renderer',
  'typeface',
  'icons',
] as const;

export function CreditsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {CREDIT_IDS.map((id) => (
        <View key={id}>
          <AppText variant="callout" font="semibold">
            {t(`account.about.credits.${id}.title`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(`account.about.credits.${id}.body`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
