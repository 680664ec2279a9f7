import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { TurtleShape } from '../../components/illustrations/TurtleShape';
import { LogoMark } from '../../components/LogoMark';
import designTokens from '../../config/designTokens.json';
import { fitFontSize } from '../../models/impact/fitFontSize';
import { WaveBackdrop } from '../impact/WaveBackdrop';
import { CARD_CONTENT_WIDTH, CARD_PADDING } from './cardLayout';
import { CardText } from './CardText';

const { brandColors } = designTokens;
const STATISTIC_GAP = 44;
const MAX_STATISTIC_FONT_SIZE = 32;

interface CardStatistic {
  value: string;
  label: string;
}

interface CardFrameProps {
  /** Replaces the waves and the turtle. */
  backdrop?: ReactNode;
  statistics: readonly CardStatistic[];
  children: ReactNode;
}

function TurtleBackdrop(): ReactNode {
  return (
    <>
      <WaveBackdrop />
      <View aria-hidden className="absolute right-4 top-4">
        <Svg width={192} height={160} viewBox="-100 -100 240 200">
          <TurtleShape skinColor={brandColors.light} shellColor={brandColors.dark} />
          <G
            fill={brandColors.white}
            fillOpacity={0.12}
            stroke={brandColors.light}
            strokeOpacity={0.6}
          >
            <Circle cx={88} cy={-76} r={9} />
            <Circle cx={112} cy={-44} r={5} />
            <Circle cx={104} cy={-8} r={12} />
          </G>
        </Svg>
      </View>
    </>
  );
}

/** The parts that all share cards have: the brand at the top and statistics at the bottom. */
export function CardFrame({
  backdrop = <TurtleBackdrop />,
  statistics,
  children,
}: CardFrameProps): ReactNode {
  const { t } = useTranslation();
  // A label has half the font size of its value, and can be the wider of the two.
  const rowText = statistics
    .map(({ value, label }) => value.padEnd(label.length / 2, '0'))
    .join('');
  const valueFontSize = fitFontSize(rowText, {
    width: CARD_CONTENT_WIDTH - STATISTIC_GAP * (statistics.length - 1),
    lineCount: 1,
    maxFontSize: MAX_STATISTIC_FONT_SIZE,
  });

  return (
    <View className="flex-1" style={{ padding: CARD_PADDING }}>
      {backdrop}
      <View className="flex-row items-center gap-3">
        <LogoMark size={42} />
        <CardText text={t('common.appName')} font="bold" maxFontSize={24} />
      </View>
      <View className="flex-1 justify-end pb-10">{children}</View>
      <View className="flex-row" style={{ gap: STATISTIC_GAP }}>
        {statistics.map(({ value, label }) => (
          <View key={label}>
            <CardText text={value} font="extrabold" maxFontSize={valueFontSize} />
            <CardText text={label} color="pale" maxFontSize={valueFontSize / 2 + 2} />
          </View>
        ))}
      </View>
    </View>
  );
}
