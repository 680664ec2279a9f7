import Bot from 'lucide-react-native/icons/bot';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionLabel } from '../../components/SectionLabel';
import { CreditsCard } from '../../features/account/CreditsCard';
import { IntroCard } from '../../features/account/IntroCard';
import { TopicCard } from '../../features/account/TopicCard';
import { BackButton } from '../../features/navigation/BackButton';
import { useAdapters } from '../../hooks/useAdapters';

const PRIVACY_TOPICS = [
  { id: 'phone', icon: Smartphone },
  { id: 'server', icon: Server },
  { id: 'dataset', icon: Globe },
  { id: 'others', icon: Eye },
  { id: 'control', icon: ShieldCheck },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const privacyTopics = PRIVACY_TOPICS.map(({ id, icon }) => ({
    icon,
    title: t(`account.about.privacy.${id}.title`),
    body: t(`account.about.privacy.${id}.body`),
  }));
  const modelLabelledTopic = {
    icon: Bot,
    title: t('account.about.modelLabelled.title'),
    body: t('account.about.modelLabelled.body'),
  };

  return (
    <Screen
      header={
        <ScreenHeader
          leading={<BackButton />}
          title={t('account.about.title')}
          subtitle={t('account.about.version', { version: system.appVersion })}
        />
      }
    >
      <ScreenScrollView>
        <IntroCard title={t('common.appName')} message={t('account.about.mission')} />
        <View className="gap-2 pt-2">
          <SectionLabel label={t('account.about.privacyTitle')} />
          <TopicCard topics={privacyTopics} />
        </View>
        <View className="gap-2 pt-2">
          <SectionLabel label={t('account.about.creditsTitle')} />
          <CreditsCard />
        </View>
        <TopicCard topics={[modelLabelledTopic]} />
      </ScreenScrollView>
    </Screen>
  );
}
