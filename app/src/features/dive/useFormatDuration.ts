import { useTranslation } from 'react-i18next';

const MINUTES_PER_HOUR = 60;

export function useFormatDuration(): (durationMin: number) => string {
  const { t } = useTranslation();
  return (durationMin) => {
    const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
    const minutes = durationMin % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('common.duration.minutes', { minutes });
    }
    return minutes === 0
      ? t('common.duration.hours', { hours })
      : t('common.duration.hoursAndMinutes', { hours, minutes });
  };
}
