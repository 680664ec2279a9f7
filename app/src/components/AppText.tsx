import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import designTokens from '../config/designTokens.json';

const getTextClassName = cva('', {
  variants: {
    variant: {
      hero: 'text-hero',
      display: 'text-display',
      title: 'text-title',
      figure: 'text-figure',
      heading: 'text-heading',
      body: 'text-body',
      // Body text that scales less, under a display heading.
      tagline: 'text-tagline',
      callout: 'text-callout',
      caption: 'text-caption',
      // A caption that scales less, for headers and footers, which do not scroll.
      subtitle: 'text-subtitle',
      label: 'text-label',
      tab: 'text-tab',
    },
    font: {
      regular: 'font-regular',
      italic: 'font-italic',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
      extrabold: 'font-extrabold',
    },
    color: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      primary: 'text-primary',
      onPrimary: 'text-onPrimary',
      neutral: 'text-neutral',
      warning: 'text-warning',
      info: 'text-info',
      success: 'text-success',
      danger: 'text-danger',
      accent: 'text-accent',
      // For gradients, which are the same in both colour schemes.
      white: 'text-brand-white',
      pale: 'text-brand-pale',
      brand: 'text-brand-base',
    },
  },
});

type TextVariants = VariantProps<typeof getTextClassName>;
type TextVariant = NonNullable<TextVariants['variant']>;

const DEFAULT_FONTS: Record<TextVariant, TextVariants['font']> = {
  hero: 'extrabold',
  display: 'extrabold',
  title: 'extrabold',
  figure: 'extrabold',
  heading: 'bold',
  body: 'regular',
  tagline: 'regular',
  callout: 'regular',
  caption: 'regular',
  subtitle: 'regular',
  label: 'bold',
  tab: 'bold',
};

export interface AppTextProps extends TextProps, Omit<TextVariants, 'variant'> {
  variant?: TextVariant;
}

export function AppText({
  variant = 'body',
  font = DEFAULT_FONTS[variant],
  color = 'foreground',
  className,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      className={getTextClassName({ variant, font, color, className })}
      maxFontSizeMultiplier={designTokens.typeScale[variant].maxScale}
      {...textProps}
    />
  );
}
