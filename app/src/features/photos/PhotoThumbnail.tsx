import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../components/GradientFill';
import designTokens from '../../config/designTokens.json';
import { usePhotoUri } from './usePhotoUri';

interface PhotoThumbnailProps {
  surveyId: string;
  photoId: string;
}

/** Fills its parent. Shows a gradient placeholder while the photo loads or is unavailable. */
export function PhotoThumbnail({ surveyId, photoId }: PhotoThumbnailProps): ReactNode {
  const { data: uri, isError } = usePhotoUri(surveyId, photoId, 'thumbnail');
  const PlaceholderIcon = isError ? ImageOff : ImageIcon;
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <GradientFill gradient="welcome" direction="vertical" />
      <View>
        <PlaceholderIcon color={designTokens.brandColors.light} size={22} />
      </View>
      {uri !== undefined && (
        <Image source={{ uri }} recyclingKey={photoId} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
