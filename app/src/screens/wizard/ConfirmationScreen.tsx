import { Redirect, router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { ConfirmationMark } from '../../features/review/ConfirmationMark';
import { useDraft } from '../../features/wizard/useDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSurveyRecord } from '../../hooks/useSurveyRecord';
import { isValidatedRecord } from '../../models/survey/surveyRecord';
import { countItems } from '../../models/survey/surveySummary';
import type { SurveyRequest } from '../../types/api';

const DISPLAY_DURATION_MS = 2200;

function Confirmation({ survey }: { survey: SurveyRequest }): ReactNode {
  const { t } = useTranslation();
  const message = t(useIsOnline() ? 'review.confirmation.online' : 'review.confirmation.offline');
  useAnnouncement(message);

  useEffect(() => {
    const timerId = setTimeout(() => router.dismissTo('/'), DISPLAY_DURATION_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    <View className="flex-1 items-center justify-center gap-2 bg-brand-base px-5 pb-12">
      <StatusBar style="light" />
      <GradientFill gradient="hero" direction="vertical" />
      <ConfirmationMark />
      <AppText role="heading" variant="display" color="white" className="-mt-6 text-center">
        {t('review.confirmation.title')}
      </AppText>
      <AppText variant="figure" font="semibold" color="white" className="text-center">
        {survey.debrisFree
          ? t('review.confirmation.debrisFree')
          : t('review.confirmation.itemCount', { count: countItems(survey) })}
      </AppText>
      <AppText variant="subtitle" font="medium" color="pale" className="max-w-64 pt-2 text-center">
        {message}
      </AppText>
    </View>
  );
}

export function ConfirmationScreen(): ReactNode {
  const record = useSurveyRecord(useDraft(({ id }) => id));
  return record && isValidatedRecord(record) ? (
    <Confirmation survey={record.survey} />
  ) : (
    <Redirect href="/" />
  );
}
