import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import surveyLimits from '../../generated/surveyLimits.json';
import { useAdapters } from '../../hooks/useAdapters';
import type { PhotoImportProblem } from '../../stores/photoImportStore';

export function PhotoProblemNotice({ problem }: { problem: PhotoImportProblem }): ReactNode {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const isDenial = problem === 'cameraDenied' || problem === 'libraryDenied';
  const settingsAction = {
    label: t('photos.openSettings'),
    onPress: () => system.openAppSettings(),
  };
  return (
    <Notice
      tone={isDenial || problem === 'limitReached' ? 'warning' : 'danger'}
      message={t(`photos.problems.${problem}`, { max: surveyLimits.maxPhotoCount })}
      action={isDenial ? settingsAction : undefined}
    />
  );
}
