import {
  checkGeofence,
  findForgottenCheckOut,
  listPendingTemplateIds,
  type AttendanceType,
  type ForgottenCheckOut,
  type Timestamp,
} from '@field-visit/domain';
import { useState } from 'react';
import { saveBackdatedCheckOut, saveCheckIn, saveCheckOut } from '@/data/actions/attendances';
import { useUserRuntime } from '@/data/contexts';
import type { Fix, FixResult, LocationProblem } from '@/data/location/acquire-fix';
import { useLocation } from '@/data/location/use-location';
import type { VisitDetail } from '@/data/plan';
import { useOpenVisit } from '@/data/plan-provider';
import { useAction } from '@/data/use-action';
import { useToday } from '@/data/use-clock';
import { playHaptic } from '@/ui/haptics';

/** What the promoter must decide before the attendance is saved. */
export type Confirmation =
  | { reason: 'other_visit_open'; otherVisit: VisitDetail }
  | { reason: 'surveys_pending' }
  | ({ reason: 'forgotten_check_out' } & ForgottenCheckOut)
  | { reason: 'outside_geofence'; type: AttendanceType; fix: Fix }
  | { reason: 'no_fix'; problem: LocationProblem };

export type AttendanceFlow = ReturnType<typeof useAttendanceFlow>;

/** Check-in and re-entry for a closed visit, and check-out for an open one. */
export function useAttendanceFlow(detail: VisitDetail) {
  const { localStore } = useUserRuntime();
  const location = useLocation();
  const openVisit = useOpenVisit();
  const forgottenCheckOut = findForgottenCheckOut(detail, useToday());
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const action = useAction(async (step: () => Promise<void>) => {
    setConfirmation(null);
    await step();
  });
  const type: AttendanceType = detail.isOpen ? 'check_out' : 'check_in';
  // A cancelled visit requires no survey.
  const pendingSurveyCount =
    detail.visit.status === 'cancelled'
      ? 0
      : listPendingTemplateIds(detail.visit, detail.responses).length;

  async function saveAttendance(fix: Fix): Promise<void> {
    await (type === 'check_in' ? saveCheckIn : saveCheckOut)(localStore, detail, fix);
    playHaptic('success');
  }

  /** A location problem blocks a check-in, and the screen shows it. It never blocks a check-out. */
  async function handleFixResult(
    result: FixResult | undefined,
    onFix: (fix: Fix) => Promise<void>,
  ) {
    if (result?.fix) await onFix(result.fix);
    else if (result && type === 'check_out')
      setConfirmation({ reason: 'no_fix', problem: result.problem });
  }

  async function saveIfInside(fix: Fix): Promise<void> {
    if (checkGeofence(fix, detail.store).inside) await saveAttendance(fix);
    else setConfirmation({ reason: 'outside_geofence', type, fix });
  }

  async function locateAndSave(): Promise<void> {
    await handleFixResult(await location.getCurrentFix(), saveIfInside);
  }

  function continueFlow(): void {
    if (forgottenCheckOut) setConfirmation({ reason: 'forgotten_check_out', ...forgottenCheckOut });
    else action.run(locateAndSave);
  }

  function startFlow(): void {
    if (type === 'check_in' && openVisit) {
      setConfirmation({ reason: 'other_visit_open', otherVisit: openVisit });
    } else if (type === 'check_out' && pendingSurveyCount > 0) {
      setConfirmation({ reason: 'surveys_pending' });
    } else {
      continueFlow();
    }
  }

  return {
    location,
    confirmation,
    forgottenCheckOut,
    pendingSurveyCount,
    isBusy: action.isRunning,
    saveError: action.error,
    start: startFlow,
    cancel: () => setConfirmation(null),
    confirmPendingSurveys: continueFlow,
    checkOutNow: () => action.run(locateAndSave),
    checkOutAt: (at: Timestamp) =>
      action.run(async () => {
        await saveBackdatedCheckOut(localStore, detail, at);
        playHaptic('success');
      }),
    locateAgain: () =>
      action.run(async () => handleFixResult(await location.locate(), saveIfInside)),
    /** The fix is read again if the confirmation stayed open long enough for it to go stale. */
    confirmOutside: () =>
      action.run(async () => handleFixResult(await location.getCurrentFix(), saveAttendance)),
    confirmWithoutFix: () =>
      action.run(async () => {
        await saveCheckOut(localStore, detail, null);
        location.clearProblem();
        playHaptic('success');
      }),
  };
}
