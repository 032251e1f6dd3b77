import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../../server/test/factories';
import { createDevice } from '../../../test/create-device';
import {
  renderApp,
  renderSignedInApp,
  restartApp,
  setAppState,
  setConditions,
  tapControl,
  typeInto,
} from '../../../test/render-app';
import { api } from '../../../test/server';

async function renderProfile(device = createDevice()) {
  const { promoter } = await createTeam(api);
  return renderSignedInApp(promoter, '/profile', device);
}

async function selectSpanish() {
  await tapControl(/^Language/);
  await tapControl('Español', 'radio');
  await screen.findByText('Cerrar sesión');
}

describe('the language', () => {
  it('follows the phone before sign-in, including a refusal from the server', async () => {
    renderApp(createDevice({ languageTag: 'pt-BR' }));
    await typeInto('Usuário', 'unknown.user');
    await typeInto('Senha', 'incorrect password');

    await tapControl('Entrar');

    expect(await screen.findByText('Usuário ou senha incorretos.')).toBeOnTheScreen();
  });

  it('changes the dates of other screens when it is selected in Profile', async () => {
    await renderProfile();
    await selectSpanish();

    await tapControl('Hoy', 'tab');

    const month = new Date().toLocaleDateString('es', { month: 'long' });
    expect(await screen.findByText(new RegExp(`\\d de ${month}$`))).toBeOnTheScreen();
  });

  it('stays selected after a restart', async () => {
    const { device } = await renderProfile();
    await selectSpanish();

    restartApp(device, '/profile');

    expect(await screen.findByText('Cerrar sesión')).toBeOnTheScreen();
  });

  it('follows a change made on the phone while the app is in the background', async () => {
    const { device } = await renderProfile();
    await screen.findByText('Sign out');
    await setConditions(device, { languageTag: 'es-MX' });

    await setAppState('active');

    expect(await screen.findByText('Cerrar sesión')).toBeOnTheScreen();
  });
});
