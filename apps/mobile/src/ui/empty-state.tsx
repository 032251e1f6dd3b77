import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { EmptyShelfIllustration } from './illustrations';
import { Column } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
}

/** Centres itself in the space that it is given. */
export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  const { colors } = useTheme();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <EmptyShelfIllustration />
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
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  tile: {
    position: 'absolute',
    bottom: 0,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.card,
  },
  message: { maxWidth: 300 },
});
