import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SectionLabel } from '../../../components/SectionLabel';
import { useLocale } from '../../../hooks/useLocale';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { buildListRows, type SurveyListRow } from '../../../models/surveyList/listRows';
import { SurveyCard } from './SurveyCard';

// By default FlashList keeps the visible rows in place, which hides a prepended survey.
const SCROLL_ANCHORING = { disabled: true };

interface SurveyListProps {
  records: readonly SurveyRecord[];
  /** The list scrolls to the top whenever this changes. */
  query: string | null;
  /** The list scrolls to this record whenever it changes. */
  revealedRecord: SurveyRecord | null;
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

function renderRow({ item }: { item: SurveyListRow }): ReactElement {
  return item.kind === 'month' ? (
    <View className="px-4 pb-2 pt-1.5">
      <MonthHeading monthStart={item.monthStart} />
    </View>
  ) : (
    <View className="px-4 pb-3">
      <SurveyCard record={item.record} />
    </View>
  );
}

function MonthHeading({ monthStart }: { monthStart: string }): ReactNode {
  return <SectionLabel label={useLocale().formatDate(monthStart, 'monthYear')} />;
}

/** Lets the last search result scroll above the keyboard. */
function KeyboardSpacer(): ReactNode {
  return <View style={{ height: useKeyboardState(({ height }) => height) }} />;
}

export function SurveyList({
  records,
  query,
  revealedRecord,
  header,
  refreshControl,
}: SurveyListProps): ReactNode {
  const listRef = useRef<FlashListRef<SurveyListRow>>(null);
  const rows = useMemo(() => buildListRows(records), [records]);

  const scrollToSurvey = useEffectEvent((surveyId: string) => {
    const index = rows.findIndex(({ key }) => key === surveyId);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (revealedRecord) scrollToSurvey(revealedRecord.id);
    else listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, revealedRecord]);

  return (
    <FlashList
      ref={listRef}
      testID="survey-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      ListFooterComponent={KeyboardSpacer}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 16, paddingBottom: 4 } });
