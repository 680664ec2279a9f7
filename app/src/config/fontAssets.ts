import type { FontSource } from 'expo-font';
import designTokens from './designTokens.json';

const { fonts } = designTokens;

// One family per weight: Android does not select a custom font's file by fontWeight.
export const FONT_ASSETS: Record<string, FontSource> = {
  [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fonts.italic]: require('../../assets/fonts/Inter-Italic.ttf'),
  [fonts.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fonts.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  [fonts.extrabold]: require('../../assets/fonts/Inter-ExtraBold.ttf'),
};
