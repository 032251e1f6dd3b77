import { act, screen } from '@testing-library/react-native';
import { tapControl } from '../render-app';
import { renderOpenVisit } from './visit-page';

export const WEB_URL = 'https://surveys.example.com/promo';

export const WEB_TEMPLATE = {
  title: 'Promo feedback',
  kind: 'web',
  webUrl: WEB_URL,
  questions: [],
};

export async function openWebSurvey(overrides = {}) {
  const context = await renderOpenVisit({ template: WEB_TEMPLATE, ...overrides });
  await tapControl(/^Promo feedback/);
  return context;
}

/** Calls a handler of `WebViewProps`, as the page in the stand-in web view. */
export async function emitPageEvent(handlerName, event) {
  const webView = await screen.findByTestId('web-view');
  await act(async () => webView.props[handlerName](event));
}

export function postCompletion(answers, sourceUrl = WEB_URL) {
  const data = JSON.stringify({ type: 'survey_completed', answers });
  return emitPageEvent('onMessage', { data, sourceUrl });
}
