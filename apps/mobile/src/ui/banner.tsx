import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from './colors';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Exclude<Tone, 'primary'>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: PropsWithChildren<BannerProps>) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isNeutral = tone === 'neutral';
  const titleColor = isNeutral ? 'text' : foreground;
  useAnnouncement(title);
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon source={icon} color={titleColor} />
      <Column isFlexible align="flex-start" style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="bodySmall" color={isNeutral ? 'textSecondary' : 'text'}>
            {message}
          </Text>
        )}
        {children && <View style={styles.action}>{children}</View>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
  // The target of a `TextButton` is much taller than its text.
  action: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  texts: { gap: 2, paddingLeft: 2 },
});
