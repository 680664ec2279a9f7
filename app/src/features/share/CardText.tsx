import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../../components/AppText';
import { fitFontSize } from '../../models/impact/fitFontSize';
import { CARD_CONTENT_WIDTH } from './cardLayout';

const LINE_HEIGHT_EM = 1.22;
const LETTER_SPACING_EM = -0.015;

interface CardTextProps extends Pick<AppTextProps, 'font' | 'color'> {
  text: string;
  maxFontSize: number;
  lineCount?: number;
}

/** Ignores the phone's font scale, and shrinks to fit the card's width. */
export function CardText({
  text,
  maxFontSize,
  lineCount = 1,
  font = 'regular',
  color = 'white',
}: CardTextProps): ReactNode {
  const fontSize = fitFontSize(text, { width: CARD_CONTENT_WIDTH, lineCount, maxFontSize });
  return (
    <AppText
      allowFontScaling={false}
      font={font}
      color={color}
      style={{
        fontSize,
        lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM),
        letterSpacing: fontSize * LETTER_SPACING_EM,
      }}
    >
      {text}
    </AppText>
  );
}
