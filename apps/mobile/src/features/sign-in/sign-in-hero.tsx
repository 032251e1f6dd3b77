import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, StockedShelfIllustration } from '@/ui/illustrations';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useIsShort, useTheme } from '@/ui/theme';
import { GUTTER, HEADER_FONT_SCALE, spacing } from '@/ui/tokens';

/** The shelf takes whatever height the form leaves, which on a short screen is too little. */
export function SignInHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isShort = useIsShort();
  return (
    <View style={[styles.hero, { backgroundColor: colors.brand, paddingTop: top + spacing.xxl }]}>
      <Column gap="md" style={styles.texts}>
        <Row gap="lg">
          <Logo height={38} />
          <Text
            variant="display"
            color="onBrand"
            role="heading"
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {t('common.appName')}
          </Text>
        </Row>
        <Text color="onBrandSecondary">{t('signIn.tagline')}</Text>
      </Column>
      {!isShort && (
        <View aria-hidden style={styles.illustration}>
          <View style={StyleSheet.absoluteFill}>
            <StockedShelfIllustration />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    marginHorizontal: -GUTTER,
    paddingBottom: spacing.md,
  },
  texts: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  illustration: { flexGrow: 1, maxHeight: 256, overflow: 'hidden' },
});
