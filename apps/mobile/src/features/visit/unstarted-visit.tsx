import { checkGeofence, findMissedVisitReport, type Store } from '@field-visit/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogIn from 'lucide-react-native/icons/log-in';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SaveError } from '@/components/error-states';
import { getStatus, getVisitStatus } from '@/components/statuses';
import type { LocationState } from '@/data/location/use-location';
import type { VisitDetail } from '@/data/plan';
import { useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { useServices } from '@/services/context';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Divider } from '@/ui/list-row';
import { Metric } from '@/ui/metric';
import { Screen } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useHasLargeText, useIsNarrow, useIsShort, useTheme } from '@/ui/theme';
import { GUTTER, MAP_SHADOW, radii, spacing } from '@/ui/tokens';
import { useOverflow } from '@/ui/use-overflow';
import { ArrivalActions, formatCoordinates } from './arrival-actions';
import { ArrivalMap } from './arrival-map';
import { AttendanceButton } from './attendance-button';
import { LocationProblemBanner, LocationRemedyButton } from './location-problem';
import type { AttendanceFlow } from './use-attendance-flow';

function VisitHeading({ detail, isToday }: { detail: VisitDetail; isToday: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const hasMapProvider = useServices().MapView !== null;
  const isShort = useIsShort();
  const isNarrow = useIsNarrow();
  const { visit, store, templates } = detail;
  const date = isToday ? t('visit.today') : formatDate(visit.planDate, 'short');
  const schedule = visit.plannedTime
    ? t('visit.dateAtTime', { date, time: visit.plannedTime })
    : date;
  const timing = visit.isUnplanned ? t('status.unplanned') : schedule;
  const surveyCount = t('common.surveyCount', { count: templates.length });
  return (
    <Column style={styles.heading}>
      <Row gap="sm" justify="space-between" style={styles.wrapping}>
        <Text variant="label" color="textSecondary">
          {isNarrow ? timing : `${timing} · ${surveyCount}`}
        </Text>
        <StatusChip {...getVisitStatus(t, detail)} />
      </Row>
      <Text variant={isShort ? 'heading' : 'title'} role="heading">
        {store.name}
      </Text>
      <Text color="textSecondary">{store.address}</Text>
      {!hasMapProvider && (
        <Text variant="bodySmall" color="textSecondary" selectable>
          {t('visit.coordinates', { coordinates: formatCoordinates(store) })}
        </Text>
      )}
    </Column>
  );
}

function LocationDetails({ store, location }: { store: Store; location: LocationState }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const hasLargeText = useHasLargeText();
  // A smaller gap keeps the status beside the metrics. With large text it goes under them anyway.
  const metricGap = useIsNarrow() && !hasLargeText ? 'lg' : 'xxxl';
  const { fix, problem, isLocating } = location;
  if (problem) return <LocationProblemBanner problem={problem} />;

  const geofenceResult = fix && checkGeofence(fix, store);
  const distance = geofenceResult && formatDistance(geofenceResult.distanceM);
  const accuracy = fix && t('location.accuracyValue', { distance: formatDistance(fix.accuracyM) });
  return (
    <>
      <Divider />
      {fix || isLocating ? (
        <Row gap="sm" justify="space-between" style={styles.wrapping}>
          <Row gap={metricGap}>
            <Metric label={t('location.distance')} value={distance ?? t('format.noValue')} />
            <Metric label={t('location.accuracy')} value={accuracy ?? t('format.noValue')} />
          </Row>
          {geofenceResult && (
            <StatusChip {...getStatus(t, geofenceResult.inside ? 'insideArea' : 'outsideArea')} />
          )}
        </Row>
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {t('visit.locationHint')}
        </Text>
      )}
    </>
  );
}

function UnavailableBanner({ detail: { visit }, today }: { detail: VisitDetail; today: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (visit.status === 'cancelled') {
    return (
      <Banner
        icon={Ban}
        title={t('status.cancelledBySupervisor')}
        message={t('visit.cancelledMessage')}
      />
    );
  }
  const title =
    visit.planDate > today
      ? t('visit.availableOn', { date: formatDate(visit.planDate, 'long') })
      : t('visit.dayHasPassed');
  return <Banner icon={CalendarClock} title={title} />;
}

export function UnstartedVisit({ detail, flow }: { detail: VisitDetail; flow: AttendanceFlow }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const { visit, store } = detail;
  const { isOverflowing, overflowProps } = useOverflow();
  const { location } = flow;
  const { problem, locateIfPermitted } = location;
  const canCheckIn = visit.planDate === today && visit.status === 'planned';
  const report = findMissedVisitReport(visit, detail.missedVisitReports);
  const locateAgain = () => void location.locate();

  useEffect(() => {
    if (canCheckIn) void locateIfPermitted();
  }, [canCheckIn, locateIfPermitted]);

  return (
    <Screen>
      <ArrivalMap store={store} fix={location.fix} onLocateAgain={locateAgain} />
      <View style={[styles.panel, { backgroundColor: colors.background }]}>
        <ScrollView
          {...overflowProps}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.panelContent, isOverflowing && styles.aboveDivider]}
        >
          <VisitHeading detail={detail} isToday={visit.planDate === today} />
          {report && (
            <Banner
              tone="warning"
              icon={CalendarX}
              title={t(`missedVisit.reason.${report.reason}`)}
              message={report.note ?? undefined}
            />
          )}
          {canCheckIn && <LocationDetails store={store} location={location} />}
          {visit.status === 'planned' && <ArrivalActions detail={detail} report={report} />}
        </ScrollView>
        <ActionBar hasDivider={isOverflowing}>
          <SaveError error={flow.saveError} />
          {!canCheckIn && <UnavailableBanner detail={detail} today={today} />}
          {canCheckIn && problem && (
            <LocationRemedyButton problem={problem} onLocateAgain={locateAgain} />
          )}
          {canCheckIn && !problem && (
            <AttendanceButton flow={flow} icon={LogIn} label={t('visit.checkIn')} />
          )}
        </ActionBar>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: MAP_SHADOW,
  },
  panelContent: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  aboveDivider: { paddingBottom: spacing.md },
  heading: { gap: 2 },
  wrapping: { flexWrap: 'wrap' },
});
