import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { EmptyShelfIllustration } from './illustrations';
import { Column } from './stack';
import { Text } from './text';
import { useIsShort, useTheme } from './theme';
import { radii, spacing } from './tokens';

const TILE_SIZE = 64;

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
}

/** Centres itself in the space that it is given. A short screen gets no shelf behind the icon. */
export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  const { colors } = useTheme();
  const isShort = useIsShort();
  return (
    <Column
      gap="sm"
      align="center"
      justify="center"
      style={[styles.container, isShort && styles.shortContainer]}
    >
      <View aria-hidden style={[styles.illustration, isShort && styles.shortIllustration]}>
        {!isShort && <EmptyShelfIllustration />}
        <View
          style={[styles.tile, { backgroundColor: colors.brand, borderColor: colors.background }]}
        >
          <Icon source={icon} size={28} color="primary" />
        </View>
      </View>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  shortContainer: { paddingVertical: spacing.md },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  shortIllustration: { width: TILE_SIZE, height: TILE_SIZE, marginBottom: 0 },
  tile: {
    position: 'absolute',
    bottom: 0,
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.card,
  },
  message: { maxWidth: 300 },
});
