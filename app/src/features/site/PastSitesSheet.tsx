import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { useLocale } from '../../hooks/useLocale';
import { normalizeSearchText } from '../../models/catalog/search';
import { formatDistance } from '../../models/map/mapScale';
import type { PastSite } from '../../models/site/pastSites';
import { ENVIRONMENT_ICONS } from './environmentIcons';

const MIN_SEARCHABLE_SITE_COUNT = 8;
const MAX_ROW_COUNT = 30;

interface PastSitesSheetProps {
  pastSites: PastSite[];
  onSelect: (pastSite: PastSite) => void;
  onDismiss: () => void;
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="muted" className="px-4 py-1">
      {text}
    </AppText>
  );
}

export function PastSitesSheet({ pastSites, onSelect, onDismiss }: PastSitesSheetProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const isSearchable = pastSites.length >= MIN_SEARCHABLE_SITE_COUNT;
  const normalizedQuery = normalizeSearchText(query);
  const matchingSites = pastSites.filter(({ survey }) =>
    normalizeSearchText(survey.siteName).includes(normalizedQuery),
  );
  const orderText = pastSites.some(({ distanceM }) => distanceM !== null)
    ? t('site.pastSites.nearestFirst')
    : t('site.pastSites.newestFirst');

  return (
    <BottomSheet
      isFlush
      title={t('site.pastSites.title')}
      isFullHeight={isSearchable}
      onDismiss={onDismiss}
    >
      {isSearchable && (
        <View className="px-4 pb-2">
          <SearchField
            isLabelHidden
            label={t('site.pastSites.search')}
            placeholder={t('site.pastSites.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <Caption text={matchingSites.length > 0 ? orderText : t('site.pastSites.noMatch')} />
      {matchingSites.slice(0, MAX_ROW_COUNT).map((pastSite) => {
        const { survey, surveyCount, distanceM } = pastSite;
        const country = t(`countries.${survey.country}`);
        return (
          <ListRow
            key={survey.siteId}
            icon={ENVIRONMENT_ICONS[survey.environment]}
            title={survey.siteName}
            subtitle={t('site.pastSites.details', { country, count: surveyCount })}
            value={distanceM === null ? undefined : formatDistance(distanceM, locale)}
            onPress={() => onSelect(pastSite)}
          />
        );
      })}
      {matchingSites.length > MAX_ROW_COUNT && <Caption text={t('site.pastSites.searchForMore')} />}
    </BottomSheet>
  );
}
