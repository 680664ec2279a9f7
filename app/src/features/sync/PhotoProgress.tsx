import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { usePhotoProgress } from '../../hooks/usePhotoProgress';

/** Renders nothing unless a photo of the survey is being sent. */
export function PhotoProgress({ surveyId }: { surveyId: string }): ReactNode {
  const { t } = useTranslation();
  const progress = usePhotoProgress(surveyId);
  if (!progress) {
    return null;
  }
  const { current, total } = progress;
  const label = t('sync.photoProgress', { current, total });
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1">
        {/* The photo in flight counts as half sent. */}
        <ProgressBar label={label} fraction={(current - 0.5) / total} />
      </View>
      <AppText aria-hidden variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}
