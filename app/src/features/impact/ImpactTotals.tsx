import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import type { Impact } from '../../types/api';
import { ImpactShareCard } from '../share/ImpactShareCard';
import { ShareSheet } from '../share/ShareSheet';
import { useWizardLauncher } from '../wizard/useWizardLauncher';
import { ImpactHero } from './ImpactHero';
import { ImpactStatistics } from './ImpactStatistics';
import { MaterialChart } from './MaterialChart';
import { SurveyInsights } from './SurveyInsights';
import { WaitingNotice } from './WaitingNotice';

export function ImpactTotals({ impact }: { impact: Impact }): ReactNode {
  const { t } = useTranslation();
  const { startSurvey } = useWizardLauncher();
  const [isSharing, setIsSharing] = useState(false);

  return (
    <>
      <ImpactHero impact={impact} onShare={() => setIsSharing(true)} />
      <WaitingNotice />
      <ImpactStatistics totals={impact.userTotals} />
      {impact.userTotals.items > 0 && (
        <Card>
          <CardHeader title={t('impact.materials.title')} />
          <MaterialChart counts={impact.byMaterial} />
        </Card>
      )}
      {impact.userTotals.surveys > 0 ? (
        <SurveyInsights />
      ) : (
        <IllustratedMessage
          size="small"
          illustration="reef"
          title={t('impact.zero.title')}
          message={t('impact.zero.message')}
          action={{ label: t('surveys.empty.action'), icon: Plus, onPress: startSurvey }}
        />
      )}
      {isSharing && (
        <ShareSheet title={t('share.impactTitle')} onDismiss={() => setIsSharing(false)}>
          <ImpactShareCard impact={impact} />
        </ShareSheet>
      )}
    </>
  );
}
