import { SAMPLE_SURVEY_PORT } from '../sample-survey/server';
import { deriveDemoId } from './ids';

const TITLE = 'Promo feedback';

export const DEMO_WEB_TEMPLATE = {
  id: deriveDemoId(TITLE),
  title: TITLE,
  kind: 'web',
  webUrl: `http://127.0.0.1:${SAMPLE_SURVEY_PORT}/`,
  questions: [],
};
