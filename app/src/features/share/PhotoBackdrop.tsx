import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import designTokens from '../../config/designTokens.json';

const { deep } = designTokens.brandColors;
// Dark enough behind the logo and the figures for white text on a white photo.
const SCRIM_COLORS = [`${deep}cc`, `${deep}00`, `${deep}1a`, `${deep}b3`, `${deep}f2`] as const;
const SCRIM_LOCATIONS = [0, 0.2, 0.28, 0.46, 1] as const;

interface PhotoBackdropProps {
  uri: string;
  onDisplay: () => void;
  onError: () => void;
}

export function PhotoBackdrop({ uri, onDisplay, onError }: PhotoBackdropProps): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <Image
        source={{ uri }}
        contentFit="cover"
        onDisplay={onDisplay}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
