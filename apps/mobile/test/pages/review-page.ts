import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../render-app';

/** Shows the supervisor's review of `visit`, on a device of their own. */
export async function renderReview({ supervisor, visit }) {
  const app = await renderSignedInApp(supervisor, `/reviews/${visit.id}`);
  await screen.findByText('Timeline');
  return app;
}

export async function renderDashboard({ supervisor }) {
  const app = await renderSignedInApp(supervisor, '/team');
  await screen.findByText('Needs attention');
  return app;
}
