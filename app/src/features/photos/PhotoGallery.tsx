import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGalleryProps {
  surveyId: string;
  photoIds: readonly string[];
  /** How many placeholders follow the photos, one per image that is being resized. */
  pendingCount?: number;
  onRemove?: (photoId: string) => void;
}

/** A grid of thumbnails that opens the viewer. */
export function PhotoGallery({
  surveyId,
  photoIds,
  pendingCount = 0,
  onRemove,
}: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function removePhoto(photoId: string): void {
    setOpenIndex(null);
    onRemove?.(photoId);
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photoIds.map((photoId, index) => (
        <View key={photoId} className="w-1/4 p-1">
          <Touchable
            aria-label={t('photos.position', { current: index + 1, total: photoIds.length })}
            onPress={() => setOpenIndex(index)}
            className="rounded-field"
            contentClassName="aspect-square w-full"
          >
            <PhotoThumbnail surveyId={surveyId} photoId={photoId} />
          </Touchable>
        </View>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} aria-hidden className="w-1/4 p-1">
          <View className="aspect-square w-full items-center justify-center rounded-field bg-tint">
            <ActivityIndicator color={colors.primary} />
          </View>
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          surveyId={surveyId}
          photoIds={photoIds}
          initialIndex={openIndex}
          onRemove={onRemove && removePhoto}
          onDismiss={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
