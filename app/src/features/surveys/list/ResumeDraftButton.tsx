import { cx } from 'class-variance-authority';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { WIZARD_STEPS, type Draft } from '../../../models/draft/draft';
import { useWizardLauncher } from '../../wizard/useWizardLauncher';

export function ResumeDraftButton({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { editSurvey } = useWizardLauncher();
  const isCompact = useIsCompactLayout();
  const stepNumber = WIZARD_STEPS.indexOf(draft.step) + 1;

  return (
    <Touchable
      onPress={() => editSurvey(draft.id)}
      className="bg-tint"
      contentClassName="min-h-touch flex-row items-center gap-1 px-4 py-2"
    >
      <AppText variant="callout" font="bold" color="primary" className="flex-1">
        {t('surveys.continueAtStep', { stepNumber })}
      </AppText>
      {!isCompact &&
        WIZARD_STEPS.map((step, index) => (
          <View
            key={step}
            className={cx('h-1 w-3.5 rounded-full bg-primary', index >= stepNumber && 'opacity-25')}
          />
        ))}
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}
