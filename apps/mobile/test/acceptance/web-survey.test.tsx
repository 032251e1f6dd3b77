import { buildAttendance } from '@field-visit/domain/test';
import { act, screen } from '@testing-library/react-native';
import { NativeWebView } from '@/device/web-view';
import { createDevice } from '../create-device';
import { WEB_TEMPLATE, WEB_URL } from '../pages/web-survey-page';
import { renderSignedInApp } from '../render-app';
import { api, createPlannedVisit } from '../server';

// `e2e/capture.spec.ts` runs the page, and `scripts/native-config.test.ts` checks the manifest.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

/** Opens the survey with the phone's own adapter, behind an unanswered permission prompt. */
async function renderPermissionPrompt() {
  const { promoter, visit, template } = await createPlannedVisit(api, { template: WEB_TEMPLATE });
  await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
  const device = createDevice({ isCameraAllowed: false }, { WebView: NativeWebView });
  let answerPrompt;
  device.services.camera.requestPermission = () =>
    new Promise((resolve) => (answerPrompt = resolve));
  await renderSignedInApp(promoter, `/visits/${visit.id}/surveys/${template.id}`, device);
  await screen.findByText('Loading the survey…');
  return { grantPermission: () => act(async () => answerPrompt(true)) };
}

describe('acceptance check 10: camera in web surveys', () => {
  it('loads no page until the camera prompt is answered', async () => {
    await renderPermissionPrompt();

    expect(screen.queryByLabelText('Promo feedback')).toBeNull();
  });

  it('passes the camera permission to the page, and no token', async () => {
    const { grantPermission } = await renderPermissionPrompt();

    await grantPermission();

    expect((await screen.findByLabelText('Promo feedback')).props).toEqual(
      expect.objectContaining({
        source: { uri: WEB_URL },
        mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
        allowsInlineMediaPlayback: true,
        incognito: true,
      }),
    );
  });
});
