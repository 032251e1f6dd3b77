import { toCalendarDate, type CalendarDate, type UserNotification } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { IconTile } from '@/ui/icon-tile';
import { Divider } from '@/ui/list-row';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { describeNotification } from './describe-notification';

interface NotificationRowProps {
  notification: UserNotification;
  today: CalendarDate;
  hasDivider: boolean;
  onOpen: (notification: UserNotification) => void;
}

export function NotificationRow({ notification, today, hasDivider, onOpen }: NotificationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormat();
  const { title, message, icon, tone } = describeNotification(t, formatters, notification);
  const isUnread = notification.readAt === null;
  const date = toCalendarDate(new Date(notification.createdAt));
  const receivedAt =
    date >= today
      ? formatters.formatTime(notification.createdAt)
      : formatters.formatDate(date, 'short');
  const labelParts = [isUnread && t('notifications.unread'), title, receivedAt, message];

  return (
    <>
      {hasDivider && <Divider />}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        pressedFill="surface"
        onPress={() => onOpen(notification)}
        style={styles.row}
      >
        <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
        <Column isFlexible>
          <Row justify="space-between" style={styles.heading}>
            <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
            <Row gap="sm">
              {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.info }]} />}
              <Text variant="bodySmall" color="textSecondary" isTabular>
                {receivedAt}
              </Text>
            </Row>
          </Row>
          <Text variant="bodySmall" color={isUnread ? 'text' : 'textSecondary'}>
            {message}
          </Text>
        </Column>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
  },
  heading: { flexWrap: 'wrap', columnGap: spacing.sm },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill },
});
