import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../hooks/useLocale';
import type { Impact } from '../../types/api';
import { TotalsTable } from './TotalsTable';
import { WaveBackdrop } from './WaveBackdrop';

interface ImpactHeroProps {
  impact: Impact;
  onShare: () => void;
}

export function ImpactHero({ impact, onShare }: ImpactHeroProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { items, surveys } = impact.userTotals;

  return (
    <View className="gap-4 overflow-hidden rounded-sheet p-5">
      <WaveBackdrop />
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View accessible className="shrink">
          <AppText variant="hero" color="white">
            {formatNumber(items)}
          </AppText>
          <AppText color="white">{t('impact.itemsRemoved', { count: items })}</AppText>
        </View>
        {surveys > 0 && (
          <Touchable
            onPress={onShare}
            className="rounded-full bg-card"
            contentClassName="min-h-touch flex-row items-center gap-2 px-4 py-2"
          >
            <Icon icon={Share2} size={18} />
            <AppText font="bold" color="primary">
              {t('share.open')}
            </AppText>
          </Touchable>
        )}
      </View>
      <TotalsTable impact={impact} />
    </View>
  );
}
