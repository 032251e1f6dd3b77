import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { DARK_COLORS } from '@/ui/colors';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { CAPPED_FONT_SCALE, radii, spacing } from '@/ui/tokens';

/** Marks a thumbnail as a video, in its lower left corner. */
export function DurationBadge({ durationS }: { durationS: number | null }) {
  const { formatVideoDuration } = useFormat();
  return (
    <Row aria-hidden style={styles.badge}>
      <Icon source={Play} size={12} color="onBrand" />
      {durationS !== null && (
        <Text variant="caption" color="onBrand" isTabular maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
          {formatVideoDuration(durationS)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    minHeight: 20,
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radii.chip,
    backgroundColor: DARK_COLORS.background,
  },
});
