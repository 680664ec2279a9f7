import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../config/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

interface Topic {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
}

/** A card of titled paragraphs. */
export function TopicCard({ topics }: { topics: readonly Topic[] }): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Card isFlush>
      {topics.map(({ icon, tone, title, body }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <View className={cx('gap-3 p-4', !isCompact && 'flex-row')}>
            <IconTile icon={icon} tone={tone} />
            <View className={cx('gap-1', !isCompact && 'flex-1')}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <AppText color="muted">{body}</AppText>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
