import Backpack from 'lucide-react-native/icons/backpack';
import Hand from 'lucide-react-native/icons/hand';
import Scan from 'lucide-react-native/icons/scan';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tally5 from 'lucide-react-native/icons/tally-5';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Turtle from 'lucide-react-native/icons/turtle';
import UsersRound from 'lucide-react-native/icons/users-round';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionLabel } from '../../components/SectionLabel';
import { IntroCard } from '../../features/account/IntroCard';
import { TopicCard } from '../../features/account/TopicCard';
import { BackButton } from '../../features/navigation/BackButton';

const SECTIONS = [
  {
    id: 'before',
    topics: [
      { id: 'area', icon: Scan },
      { id: 'equipment', icon: Backpack },
    ],
  },
  {
    id: 'underwater',
    topics: [
      { id: 'collecting', icon: Hand },
      { id: 'hazards', icon: TriangleAlert, tone: 'warning' },
      { id: 'wildlife', icon: Turtle },
    ],
  },
  {
    id: 'ashore',
    topics: [
      { id: 'weighing', icon: Weight },
      { id: 'sorting', icon: Shapes },
      { id: 'counting', icon: Tally5 },
      { id: 'reporting', icon: UsersRound },
      { id: 'debrisFree', icon: Sparkles, tone: 'accent' },
    ],
  },
] as const;

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          leading={<BackButton />}
          title={t('guide.title')}
          subtitle={t('guide.subtitle')}
        />
      }
    >
      <ScreenScrollView>
        <IntroCard title={t('guide.introTitle')} message={t('guide.intro')} />
        {SECTIONS.map((section) => (
          <View key={section.id} className="gap-2 pt-2">
            <SectionLabel label={t(`guide.sections.${section.id}`)} />
            <TopicCard
              topics={section.topics.map((topic) => ({
                ...topic,
                title: t(`guide.topics.${topic.id}.title`),
                body: t(`guide.topics.${topic.id}.body`),
              }))}
            />
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
