import type { UserNotification } from '@field-visit/domain';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotificationChannel } from '@/data/use-notification-channel';
import { useFormat } from '@/i18n/use-format';
import { IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon-tile';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { MAP_SHADOW, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';
import { describeNotification } from './describe-notification';
import { useOpenNotification } from './use-open-notification';

const DISPLAY_DURATION_MS = 6000;

interface BannerCardProps {
  notification: UserNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

function BannerCard({ notification, onOpen, onDismiss }: BannerCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { title, message, icon, tone } = describeNotification(t, useFormat(), notification);
  const label = `${title}, ${message}`;
  useAnnouncement(label);
  return (
    <Animated.View
      entering={FadeInUp}
      style={[
        styles.card,
        {
          top: top + spacing.xs,
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.border,
        },
      ]}
    >
      <Touchable aria-label={label} onPress={onOpen} style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={5}>
            {message}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon={X} label={t('notifications.dismiss')} onPress={onDismiss} />
    </Animated.View>
  );
}

/** Receives live notifications, and shows the latest one briefly above whichever screen is open. */
export function NotificationBanner() {
  const [notification, setNotification] = useState<UserNotification | null>(null);
  const openNotification = useOpenNotification();
  useNotificationChannel(setNotification);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <BannerCard
      key={notification.id}
      notification={notification}
      onOpen={() => {
        setNotification(null);
        openNotification.run(notification);
      }}
      onDismiss={() => setNotification(null)}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: MAP_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
