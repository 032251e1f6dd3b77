import type { CalendarDate, Visit } from '@field-visit/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openOwnVisit } from '@/components/navigation';
import { getVisitStatus } from '@/components/statuses';
import type { VisitDetail } from '@/data/plan';
import { useNow } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { Icon } from '@/ui/icon';
import { RowTime } from '@/ui/list-row';
import { Column, Row } from '@/ui/stack';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { ThemeProvider, useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { describeVisit } from './visit-row';

const MINUTE_MS = 60_000;

function NextChip({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormat();
  const now = useNow(MINUTE_MS);
  const plannedMs = visit.plannedTime
    ? new Date(`${visit.planDate}T${visit.plannedTime}`).getTime()
    : 0;
  const remainingMs = plannedMs - now.getTime();
  const label =
    remainingMs >= MINUTE_MS
      ? t('today.nextIn', { duration: formatDuration(remainingMs) })
      : t('today.next');
  return (
    <Row gap="xs" style={[styles.nextChip, { backgroundColor: colors.surface }]}>
      <Icon source={ArrowRight} size={14} />
      <Text variant="chip">{label}</Text>
    </Row>
  );
}

/** Replaces the row of the open or next visit. Its columns align with the rows around it. */
export function CurrentVisitCard({ detail, today }: { detail: VisitDetail; today: CalendarDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { visit, store, templates, isOpen } = detail;
  const status = getVisitStatus(t, detail);
  const subtitle =
    visit.planDate < today
      ? t('today.openSince', { date: formatDate(visit.planDate, 'long') })
      : describeVisit(t, detail);

  return (
    <ThemeProvider surface="brand">
      <Touchable
        aria-label={[visit.plannedTime, store.name, status.label].filter(Boolean).join(', ')}
        onPress={() => openOwnVisit(visit.id)}
        fill="background"
        pressedFill="surface"
        style={styles.card}
      >
        <Row gap="md" align="baseline">
          <RowTime time={visit.plannedTime ?? t('today.anyTime')} color="primary" />
          <Column isFlexible style={styles.texts}>
            <Text variant="heading">{store.name}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
            <Row gap="sm" justify="space-between" style={styles.footer}>
              <Row gap="sm">
                <Icon source={ClipboardList} size={16} color="textSecondary" />
                <Text variant="bodySmall" color="textSecondary">
                  {t('common.surveyCount', { count: templates.length })}
                </Text>
              </Row>
              {isOpen ? <StatusChip {...status} /> : <NextChip visit={visit} />}
            </Row>
          </Column>
        </Row>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: -spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { gap: 2 },
  footer: { flexWrap: 'wrap', marginTop: 14 },
  nextChip: { minHeight: 26, paddingHorizontal: spacing.sm, borderRadius: radii.chip },
});
