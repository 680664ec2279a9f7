import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PinchZoomView } from './PinchZoomView';
import { usePhotoUri } from './usePhotoUri';

interface PhotoPageProps {
  surveyId: string;
  photoId: string;
  label: string;
}

/** One photo in the viewer. Shows its thumbnail until the full-size file is stored. */
export function PhotoPage({ surveyId, photoId, label }: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const fullPhoto = usePhotoUri(surveyId, photoId, 'full');
  const thumbnail = usePhotoUri(surveyId, photoId, 'thumbnail');
  const uri = fullPhoto.data ?? thumbnail.data;

  if (uri !== undefined) {
    return (
      <PinchZoomView>
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </PinchZoomView>
    );
  }
  if (fullPhoto.isPending) {
    return (
      <View className="flex-1 justify-center">
        <Skeleton label={t('photos.viewer.loading')}>
          <SkeletonBlock className="h-72" />
        </Skeleton>
      </View>
    );
  }
  const reason = isOnline ? 'error' : 'offline';
  const retryAction = { label: t('common.tryAgain'), onPress: fullPhoto.refetch };
  return (
    <ScrollView className="my-20" contentContainerClassName="grow px-4">
      <IllustratedMessage
        size="small"
        illustration={reason}
        title={t('photos.viewer.unavailable')}
        message={t(`photos.viewer.reasons.${reason}`)}
        action={isOnline ? retryAction : undefined}
      />
    </ScrollView>
  );
}
