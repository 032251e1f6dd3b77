import { buildAttendance } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { createDevice } from '../create-device';
import { renderSignedInApp, tapControl, waitUntilGone } from '../render-app';
import { api, createPlannedVisit } from '../server';

/** Shows a new promoter's planned visit. `overrides` are those of `createPlannedVisit`. */
export async function renderPlannedVisit({ conditions, ...overrides } = {}) {
  const context = await createPlannedVisit(api, overrides);
  const app = await renderSignedInApp(
    context.promoter,
    `/visits/${context.visit.id}`,
    createDevice(conditions),
  );
  await screen.findByText(context.store.name);
  return { ...context, ...app };
}

/** Shows a visit that the server already holds a check-in for. */
export async function renderOpenVisit({ conditions, ...overrides } = {}) {
  const context = await createPlannedVisit(api, overrides);
  await context.promoter.saveRecords('attendances', [
    buildAttendance({ visitId: context.visit.id }),
  ]);
  const app = await renderSignedInApp(
    context.promoter,
    `/visits/${context.visit.id}`,
    createDevice(conditions),
  );
  await screen.findByText('Time on site', { includeHiddenElements: true });
  return { ...context, ...app };
}

export async function keepPhoto(addButtonName = 'Add evidence') {
  await tapControl(addButtonName);
  await tapControl('Take photo');
  await tapControl('Keep');
  await waitUntilGone('Retake');
}
