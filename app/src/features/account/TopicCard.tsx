import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../config/theme';

interface Topic {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
}

/** A card of titled paragraphs. */
export function TopicCard({ topics }: { topics: readonly Topic[] }): ReactNode {
  return (
    <Card isFlush>
      {topics.map(({ icon, tone, title, body }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <View className="gap-2 p-4">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} tone={tone} size="small" />
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
            </View>
            <AppText color="muted">{body}</AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
