import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { TextButton } from '../../components/TextButton';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Profile } from '../../types/api';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [isEditing, setIsEditing] = useState(false);
  const [initial] = profile.displayName.toUpperCase();
  const identity = (
    <View>
      <AppText variant="heading">{profile.displayName}</AppText>
      <AppText variant="caption" color="muted">
        {profile.email}
      </AppText>
    </View>
  );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View
          aria-hidden
          className="h-14 w-14 items-center justify-center overflow-hidden rounded-full"
        >
          <GradientFill gradient="logo" />
          <AppText variant="title" color="white">
            {initial}
          </AppText>
        </View>
        <View className="flex-1">{!isCompact && identity}</View>
        <TextButton
          label={t('common.edit')}
          accessibilityLabel={t('account.name.edit')}
          className="-mr-2"
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isCompact && identity}
      {isEditing && (
        <DisplayNameSheet initialName={profile.displayName} onDismiss={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
