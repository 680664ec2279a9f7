import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

export function DebrisFreeCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 rounded-card bg-accentFill p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={Sparkles} color="accent" />
        <AppText role="heading" variant="heading" color="accent" className="flex-1">
          {t('surveys.debrisFree')}
        </AppText>
      </View>
      <AppText variant="callout" color="accent">
        {t('surveys.debris.freeMessage')}
      </AppText>
    </View>
  );
}
