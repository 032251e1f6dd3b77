import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from './colors';
import { Icon, type IconSource } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { ThemeProvider, useTheme } from './theme';
import { radii, spacing } from './tokens';

/** A status is always an icon, a word and a colour together. */
export interface Status {
  label: string;
  icon: IconSource;
  tone: Tone;
}

export function StatusChip({ label, icon, tone }: Status) {
  const { baseColors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <ThemeProvider>
      <Row gap="xs" style={[styles.chip, { backgroundColor: baseColors[background] }]}>
        <Icon source={icon} size={14} color={foreground} />
        <Text variant="chip" color={foreground} style={styles.label}>
          {label}
        </Text>
      </Row>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 26, paddingHorizontal: spacing.sm, borderRadius: radii.chip },
  label: { flexShrink: 1 },
});
