import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { TextButton } from '../../components/TextButton';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { WizardStep } from '../../models/draft/draft';
import { useEditStep } from './useEditStep';

interface SummaryRowProps {
  step: WizardStep;
  icon: LucideIcon;
  children: ReactNode;
}

/** A step's icon, its SummaryTexts and its Edit link. */
export function SummaryRow({ step, icon, children }: SummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const editStep = useEditStep();
  const isCompact = useIsCompactLayout();
  const stepName = t(`wizard.steps.${step}`);
  const editButton = (
    <TextButton
      label={t('common.edit')}
      accessibilityLabel={t('review.editStep', { step: stepName })}
      onPress={() => editStep(step)}
      className="-my-1 -mr-2"
    />
  );

  return isCompact ? (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <IconTile icon={icon} size="small" />
        <AppText variant="subtitle" font="semibold" color="muted" className="flex-1">
          {stepName}
        </AppText>
        {editButton}
      </View>
      {children}
    </View>
  ) : (
    <View className="flex-row items-start">
      <IconTile icon={icon} />
      <View className="min-h-10 flex-1 justify-center gap-2 pl-3">{children}</View>
      {editButton}
    </View>
  );
}
