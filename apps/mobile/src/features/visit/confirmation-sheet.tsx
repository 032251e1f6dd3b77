import { checkGeofence, listPendingTemplateIds } from '@field-visit/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openOwnVisit, openSurvey } from '@/components/navigation';
import type { VisitDetail } from '@/data/plan';
import { useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { Divider } from '@/ui/list-row';
import { Metric } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { ForgottenCheckOutChoice } from './forgotten-check-out';
import { LocationRemedyButton } from './location-problem';
import { PendingTaskRow } from './task-row';
import type { AttendanceFlow, Confirmation } from './use-attendance-flow';

interface SheetProps {
  detail: VisitDetail;
  flow: AttendanceFlow;
}

type ContentProps<Reason> = SheetProps & Extract<Confirmation, { reason: Reason }>;

function OtherVisitOpen({ flow, otherVisit }: ContentProps<'other_visit_open'>) {
  const { t } = useTranslation();
  function openOtherVisit(): void {
    flow.cancel();
    openOwnVisit(otherVisit.visit.id);
  }
  return (
    <>
      <SheetHeading
        icon={Timer}
        title={t('visit.otherOpenTitle')}
        message={t('visit.otherOpenMessage', { store: otherVisit.store.name })}
      />
      <ButtonRow emphasis="last">
        <Button variant="tonal" label={t('common.cancel')} onPress={flow.cancel} />
        <Button icon={ArrowRight} label={t('visit.openOtherVisit')} onPress={openOtherVisit} />
      </ButtonRow>
    </>
  );
}

function SurveysPending({ detail, flow }: SheetProps) {
  const { t } = useTranslation();
  const canReenter = useToday() === detail.visit.planDate;
  const pendingIds = listPendingTemplateIds(detail.visit, detail.responses);
  const pendingTemplates = detail.templates.filter(({ id }) => pendingIds.includes(id));
  function finishSurveys(): void {
    flow.cancel();
    if (pendingTemplates[0]) openSurvey(detail.visit.id, pendingTemplates[0].id);
  }
  return (
    <>
      <SheetHeading
        icon={CircleAlert}
        title={t('visit.pendingTitle', { count: pendingIds.length })}
        message={t(canReenter ? 'visit.pendingMessage' : 'visit.pendingFinalMessage')}
      />
      <View style={styles.pendingList}>
        {pendingTemplates.map((template, index) => (
          <PendingTaskRow
            key={template.id}
            detail={detail}
            template={template}
            hasDivider={index > 0}
          />
        ))}
      </View>
      <Column gap="sm">
        <Button
          variant="tonal"
          isCompact
          icon={LogOut}
          label={t('visit.checkOutWithPending')}
          onPress={flow.confirmPendingSurveys}
        />
        <Button icon={ArrowRight} label={t('visit.finishSurveys')} onPress={finishSurveys} />
      </Column>
    </>
  );
}

function OutsideGeofence({ detail: { store }, flow, type, fix }: ContentProps<'outside_geofence'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const accuracy = t('location.accuracyValue', { distance: formatDistance(fix.accuracyM) });
  return (
    <>
      <SheetHeading
        icon={MapPinOff}
        title={t('visit.outsideTitle')}
        message={t(`visit.outsideMessage.${type}`, { store: store.name })}
      />
      <Divider />
      <Row gap="md" justify="space-between" style={styles.metrics}>
        <Metric
          label={t('location.distance')}
          value={formatDistance(checkGeofence(fix, store).distanceM)}
        />
        <Metric label={t('location.storeArea')} value={formatDistance(store.radiusM)} />
        <Metric label={t('location.accuracy')} value={accuracy} />
      </Row>
      <Column gap="sm">
        <ButtonRow>
          <Button variant="tonal" isCompact label={t('common.cancel')} onPress={flow.cancel} />
          <Button
            variant="tonal"
            isCompact
            icon={LocateFixed}
            label={t('location.locateAgain')}
            onPress={flow.locateAgain}
          />
        </ButtonRow>
        <Button
          icon={type === 'check_in' ? LogIn : LogOut}
          label={t(`visit.confirmOutside.${type}`)}
          onPress={flow.confirmOutside}
        />
      </Column>
    </>
  );
}

function NoFix({ flow, problem }: ContentProps<'no_fix'>) {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeading
        icon={MapPinOff}
        title={t('visit.unlocatedTitle')}
        message={`${t(`visit.unlocatedReason.${problem}`)} ${t('visit.unlocatedMessage')}`}
      />
      <Column gap="sm">
        <ButtonRow emphasis="last">
          <Button variant="tonal" isCompact label={t('common.cancel')} onPress={flow.cancel} />
          <LocationRemedyButton
            variant="tonal"
            isCompact
            problem={problem}
            onLocateAgain={flow.locateAgain}
          />
        </ButtonRow>
        <Button
          icon={LogOut}
          label={t('visit.checkOutWithoutLocation')}
          onPress={flow.confirmWithoutFix}
        />
      </Column>
    </>
  );
}

export function ConfirmationSheet(props: SheetProps) {
  const { confirmation, cancel } = props.flow;
  return (
    <BottomSheet isOpen={confirmation !== null} onClose={cancel}>
      {confirmation?.reason === 'other_visit_open' && (
        <OtherVisitOpen {...props} {...confirmation} />
      )}
      {confirmation?.reason === 'surveys_pending' && <SurveysPending {...props} />}
      {confirmation?.reason === 'forgotten_check_out' && (
        <ForgottenCheckOutChoice flow={props.flow} {...confirmation} />
      )}
      {confirmation?.reason === 'outside_geofence' && (
        <OutsideGeofence {...props} {...confirmation} />
      )}
      {confirmation?.reason === 'no_fix' && <NoFix {...props} {...confirmation} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  pendingList: { marginVertical: -spacing.sm },
  metrics: { flexWrap: 'wrap', paddingRight: spacing.sm },
});
