import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { PickerField } from '../../components/PickerField';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocale } from '../../hooks/useLocale';
import type { DiveDraft } from '../../models/draft/draft';
import { getMinDiveDate } from '../../models/draft/validateDive';
import {
  formatWallClockDate,
  formatWallClockTime,
  parseWallClockDate,
  parseWallClockTime,
} from '../../models/draft/wallClock';
import { useValidationContext } from '../wizard/useValidationContext';
import { useDiveForm } from './useDiveForm';

export function DateTimeFields(): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatDate, formatTime } = useLocale();
  const { today } = useValidationContext();
  const { dive, updateDive, getFieldError } = useDiveForm();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);

  function applySelection(changes: Partial<DiveDraft>): void {
    setPickerMode(null);
    updateDive(changes);
  }

  return (
    <>
      <Columns>
        <PickerField
          label={t('dive.fields.date')}
          icon={Calendar}
          hasChevron={false}
          valueText={formatDate(dive.date)}
          error={getFieldError('date')}
          onPress={() => setPickerMode('date')}
        />
        <PickerField
          label={t('dive.fields.startTime')}
          icon={Clock}
          hasChevron={false}
          valueText={formatTime(dive.startTime)}
          onPress={() => setPickerMode('time')}
        />
      </Columns>
      {pickerMode === 'date' && (
        <DateTimePicker
          mode="date"
          title={t('dive.fields.date')}
          value={parseWallClockDate(dive.date)}
          minimumDate={parseWallClockDate(getMinDiveDate(today))}
          maximumDate={parseWallClockDate(today)}
          onSelect={(date) => applySelection({ date: formatWallClockDate(date) })}
          onDismiss={() => setPickerMode(null)}
        />
      )}
      {pickerMode === 'time' && (
        <DateTimePicker
          mode="time"
          title={t('dive.fields.startTime')}
          value={parseWallClockTime(dive.startTime)}
          onSelect={(time) => applySelection({ startTime: formatWallClockTime(time) })}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
