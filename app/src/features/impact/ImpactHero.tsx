import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import designTokens from '../../config/designTokens.json';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import type { Impact } from '../../types/api';
import { TotalsTable } from './TotalsTable';
import { WaveBackdrop } from './WaveBackdrop';

// A larger figure leaves no room for the Share button beside it.
const MAX_INLINE_ITEM_COUNT = 99_999;

interface ImpactHeroProps {
  impact: Impact;
  onShare: () => void;
}

export function ImpactHero({ impact, onShare }: ImpactHeroProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { items, surveys } = impact.userTotals;
  const isStacked = useIsCompactLayout() || items > MAX_INLINE_ITEM_COUNT;

  const shareButton = surveys > 0 && (
    <Touchable
      onPress={onShare}
      className="rounded-full bg-brand-white"
      contentClassName="min-h-touch flex-row items-center justify-center gap-2 px-4 py-2"
    >
      <Share2 color={designTokens.brandColors.base} size={18} />
      <AppText font="bold" color="brand">
        {t('share.open')}
      </AppText>
    </Touchable>
  );

  return (
    <View className="gap-4 overflow-hidden rounded-sheet p-5">
      <WaveBackdrop />
      <View>
        <View accessible>
          <AppText variant="hero" color="white">
            {formatNumber(items)}
          </AppText>
          <AppText color="white">{t('impact.itemsRemoved', { count: items })}</AppText>
        </View>
        {!isStacked && <View className="absolute right-0 top-0">{shareButton}</View>}
      </View>
      <TotalsTable impact={impact} />
      {isStacked && shareButton}
    </View>
  );
}
