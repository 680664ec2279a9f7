import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { listPastSites } from '../../models/site/pastSites';
import type { SurveyRequest } from '../../types/api';
import { SitesMap } from '../map/SitesMap';

export function SitesCard({ surveys }: { surveys: readonly SurveyRequest[] }): ReactNode {
  const { t } = useTranslation();
  const sites = useMemo(() => listPastSites(surveys, null).map(({ survey }) => survey), [surveys]);
  const siteCount = (
    <AppText variant="callout" color="muted">
      {t('impact.sites.count', { count: sites.length })}
    </AppText>
  );
  return (
    <Card isFlush>
      <View className="px-4 pb-3 pt-4">
        <CardHeader title={t('impact.sites.title')} trailing={siteCount} />
      </View>
      <View className="h-60">
        <SitesMap sites={sites} />
      </View>
    </Card>
  );
}
