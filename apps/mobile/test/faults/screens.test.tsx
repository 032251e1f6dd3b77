import { randomUUID } from 'node:crypto';
import { buildAttendance, buildResponse } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { saveCheckOut } from '@/data/actions/attendances';
import { submitResponse } from '@/data/actions/responses';
import { buildTextResponse, createCheckedInPhone } from '../checked-in-phone';
import { createDevice } from '../create-device';
import { buildFix } from '../open-user-session';
import { renderOpenVisit, renderPlannedVisit } from '../pages/visit-page';
import {
  renderApp,
  renderSignedInApp,
  restartApp,
  setConditions,
  signIn,
  tapControl,
} from '../render-app';
import { api, createPlannedVisit } from '../server';

describe('the screens', () => {
  it.each([200, 302, 403])(
    'do not blame the password for a captive portal that answers %d',
    async (status) => {
      renderApp(
        createDevice({}, { fetch: async () => buildTextResponse(status, '<html>Log in</html>') }),
      );

      await signIn({ username: 'daniela.ortega' });

      expect(
        await screen.findByText(/^The network answered instead of the server/),
      ).toBeOnTheScreen();
    },
  );

  it('restore the camera and its open visit on a cold start offline', async () => {
    const { device, visit } = await renderOpenVisit();
    await setConditions(device, { isAirplaneMode: true });

    restartApp(device, `/visits/${visit.id}/camera`);

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('restore the timer on a cold start offline', async () => {
    const { device, visit } = await renderOpenVisit();
    await setConditions(device, { isAirplaneMode: true });
    device.advanceClock(24 * 60_000);

    restartApp(device, `/visits/${visit.id}`);

    expect(await screen.findByLabelText('Time on site, 24 min')).toBeOnTheScreen();
  });

  it("restore an earlier day's unsent visit on a cold start offline", async () => {
    const { device, session, visit, template } = await createCheckedInPhone();
    const detail = session.getDetail(visit);
    await submitResponse(session.localStore, { detail, template }, { price: 1 });
    await saveCheckOut(session.localStore, detail, buildFix());
    device.setConditions({ isAirplaneMode: true });
    device.advanceClock(24 * 3_600_000);

    renderApp(device, `/visits/${visit.id}`);

    expect(
      await screen.findByRole('button', { name: /^Display check.*Submitted/ }),
    ).toBeOnTheScreen();
  });

  it('write nothing when a fix arrives after the visit has been left', async () => {
    const { device, runtime, promoter } = await renderPlannedVisit({
      conditions: { locationPermission: 'undetermined', distanceM: null },
    });
    await tapControl('Check in');
    await tapControl('Back');
    await screen.findByText('Open next visit');

    await setConditions(device, { distanceM: 40 });

    expect((await runtime.getUserRuntime(promoter.id)).localStore.state.getState().counter).toBe(0);
  });

  it.each([
    ['the same template at another visit', { isSameVisit: false, isSameTemplate: true }],
    ['a duplicate of the template at the same visit', { isSameVisit: true, isSameTemplate: false }],
  ])('show no answers of %s', async (_description, { isSameVisit, isSameTemplate }) => {
    const { supervisor, promoter, visit, template } = await createPlannedVisit(api);
    const duplicate = { ...template, id: randomUUID() };
    const visits = [visit.id, randomUUID()].map((id) => ({
      ...visit,
      id,
      templateIds: [template.id, duplicate.id],
    }));
    await supervisor.saveRecords('survey_templates', [duplicate]);
    await supervisor.saveRecords('visits', visits);
    await promoter.saveRecords('survey_responses', [buildResponse({ visit })]);
    const visitId = visits[isSameVisit ? 0 : 1].id;
    await promoter.saveRecords('attendances', [buildAttendance({ visitId })]);

    await renderSignedInApp(
      promoter,
      `/visits/${visitId}/surveys/${(isSameTemplate ? template : duplicate).id}`,
    );

    expect(await screen.findByLabelText('Promo price')).toHaveDisplayValue('');
  });
});
