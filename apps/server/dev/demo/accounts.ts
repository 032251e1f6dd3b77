export const DEMO_PASSWORD = 'field-visit-demo';

export const DEMO_SUPERVISOR = { username: 'mauricio.beltran', fullName: 'Mauricio Beltrán' };

/** Her visits of today are all left unstarted, for whoever tries the app. */
export const DEMO_PROMOTER = { username: 'daniela.ortega', fullName: 'Daniela Ortega' };

export const DEMO_PROMOTERS = [
  DEMO_PROMOTER,
  { username: 'ivan.robles', fullName: 'Iván Robles' },
  { username: 'paola.cruz', fullName: 'Paola Cruz' },
  { username: 'hector.luna', fullName: 'Héctor Luna' },
  { username: 'ximena.mora', fullName: 'Ximena Mora' },
  { username: 'rodrigo.salas', fullName: 'Rodrigo Salas' },
  { username: 'lucia.ferrer', fullName: 'Lucía Ferrer' },
  { username: 'tomas.aguirre', fullName: 'Tomás Aguirre' },
];
