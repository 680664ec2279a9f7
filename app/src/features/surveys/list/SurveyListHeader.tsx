import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSyncAnnouncement } from '../../sync/useSyncAnnouncement';
import { useSyncStatus } from '../../sync/useSyncStatus';

interface SurveyListHeaderProps {
  /** Null while the search is closed. */
  query: string | null;
  listedCount: number;
  onChangeQuery: (query: string | null) => void;
}

export function SurveyListHeader({
  query,
  listedCount,
  onChangeQuery,
}: SurveyListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus();
  useSyncAnnouncement(syncStatus);
  useAnnouncement(query ? t('surveys.search.resultCount', { count: listedCount }) : undefined);

  const searchButton =
    query === null ? (
      listedCount > 0 && (
        <IconButton
          icon={Search}
          label={t('surveys.search.label')}
          onPress={() => onChangeQuery('')}
        />
      )
    ) : (
      <IconButton icon={X} label={t('surveys.search.close')} onPress={() => onChangeQuery(null)} />
    );

  return (
    <ScreenHeader title={t('common.tabs.surveys')} trailing={searchButton} {...syncStatus}>
      {query !== null && (
        <SearchField
          autoFocus
          isLabelHidden
          label={t('surveys.search.label')}
          placeholder={t('surveys.search.placeholder')}
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
    </ScreenHeader>
  );
}
