import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../app/src/components/AppText';
import { BottomSheet } from '../../../app/src/components/BottomSheet';
import { IconButton } from '../../../app/src/components/IconButton';
import designTokens from '../../../app/src/config/designTokens.json';
import type { DateTimePickerProps } from '../../../app/src/types/adapters/views';
import { Grid } from './Grid';
import { GridOption } from './GridOption';

const DAYS_PER_WEEK = 7;
// 1 January 2023 was a Sunday, which is index 0 of Date.getDay.
const WEEKDAYS = getMonthDays(new Date(2023, 0)).slice(0, DAYS_PER_WEEK);

function getMonthDays(month: Date): Date[] {
  const dayCount = new Date(month.getFullYear(), month.getMonth() + 1, 0).getDate();
  return Array.from(
    { length: dayCount },
    (_, index) => new Date(month.getFullYear(), month.getMonth(), index + 1),
  );
}

function getDayStartMs(date: Date): number {
  return new Date(date).setHours(0, 0, 0, 0);
}

function isDayInRange(day: Date, minimumDate = day, maximumDate = day): boolean {
  return day.getTime() >= getDayStartMs(minimumDate) && day <= maximumDate;
}

export function CalendarSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { language } = useTranslation().i18n;
  const [monthOffset, setMonthOffset] = useState(0);
  const month = new Date(value.getFullYear(), value.getMonth() + monthOffset);

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View className="flex-row items-center gap-2">
        <AppText variant="heading" className="flex-1">
          {month.toLocaleDateString(language, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <Grid aria-hidden columnCount={DAYS_PER_WEEK}>
        {WEEKDAYS.map((day) => (
          <AppText key={day.getDay()} variant="tab" color="muted" className="text-center">
            {day.toLocaleDateString(language, { weekday: 'short' })}
          </AppText>
        ))}
      </Grid>
      {/* Six rows of height in every month keep the month buttons in one position. */}
      <View style={{ minHeight: 6 * designTokens.sizes.touch }}>
        <Grid role="radiogroup" columnCount={DAYS_PER_WEEK} firstColumnIndex={month.getDay()}>
          {getMonthDays(month).map((day) => (
            <GridOption
              key={day.getTime()}
              text={String(day.getDate())}
              label={day.toLocaleDateString(language, { dateStyle: 'long' })}
              isSelected={day.getTime() === getDayStartMs(value)}
              isDisabled={!isDayInRange(day, minimumDate, maximumDate)}
              onPress={() => onSelect(day)}
            />
          ))}
        </Grid>
      </View>
    </BottomSheet>
  );
}
