import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';

interface IllustratedMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
  size?: 'regular' | 'small';
}

/** An empty, offline or error state: what happened, and what to do next. */
export function IllustratedMessage({
  illustration,
  title,
  message,
  action,
  size = 'regular',
}: IllustratedMessageProps): ReactNode {
  const isSmall = size === 'small';
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-6">
      <Illustration name={illustration} size={isSmall ? 112 : 168} />
      <AppText
        role="heading"
        variant={isSmall ? 'heading' : 'title'}
        className="max-w-full text-center"
      >
        {title}
      </AppText>
      <AppText
        variant={isSmall ? 'callout' : 'body'}
        color="muted"
        className="max-w-full text-center"
      >
        {message}
      </AppText>
      {action && <Button className="mt-1 max-w-full" {...action} />}
    </View>
  );
}
