import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import designTokens from '../config/designTokens.json';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

const { sizes, typeScale } = designTokens;

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Its label stays on one line, so it belongs in a row that scrolls horizontally. */
export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Chip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      onPress={() => onPress()}
      maxFontSizeMultiplier={typeScale.callout.maxScale}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.card }]}
      textStyle={styles.label}
    >
      <AppText variant="callout" font="semibold" color={isSelected ? 'onPrimary' : 'foreground'}>
        {label}
      </AppText>
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: sizes.touch },
  label: { marginVertical: (sizes.touch - typeScale.callout.lineHeight) / 2 },
});
