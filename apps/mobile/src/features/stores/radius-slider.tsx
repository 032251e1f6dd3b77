import { MAX_RADIUS_M, MIN_RADIUS_M } from '@field-visit/domain';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { MIN_TARGET_SIZE } from '@/ui/tokens';

const RADIUS_STEP_M = 10;

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
  onChangeEnd: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange, onChangeEnd }: RadiusSliderProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { colors } = useTheme();
  // The native slider holds its own value. Writing it back during a drag makes the thumb jump.
  const [initialRadiusM] = useState(radiusM);
  return (
    <Column>
      <Row aria-hidden gap="md" justify="space-between">
        <Text variant="bodyStrong" style={styles.label}>
          {t('stores.radius')}
        </Text>
        <Text variant="heading">{formatDistance(radiusM)}</Text>
      </Row>
      <Slider
        aria-label={t('stores.radius')}
        aria-valuetext={formatDistance(radiusM)}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        value={initialRadiusM}
        onValueChange={(value) => onChange(Math.round(value))}
        onSlidingComplete={(value) => onChangeEnd(Math.round(value))}
        tapToSeek
        minimumTrackTintColor={colors.selected}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.selected}
        style={styles.slider}
      />
      <Row aria-hidden justify="space-between">
        {[MIN_RADIUS_M, MAX_RADIUS_M].map((limitM) => (
          <Text key={limitM} variant="caption" color="textSecondary">
            {formatDistance(limitM)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  slider: { height: MIN_TARGET_SIZE },
});
