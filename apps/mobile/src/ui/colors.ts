export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F1F4F2',
  surfaceRaised: '#FFFFFF',
  border: '#E0E6E3',
  borderStrong: '#7A8988',
  text: '#0E2224',
  textSecondary: '#4D5F61',
  link: '#08636A',
  primary: '#FFD23C',
  primaryPressed: '#EDBB12',
  onPrimary: '#0E2224',
  brand: '#0D3134',
  brandRaised: '#22494C',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#B2CCCA',
  onBrandSuccess: '#7FDDA4',
  selected: '#0D3134',
  onSelected: '#FFFFFF',
  success: '#14693B',
  successSurface: '#E2F4E8',
  warning: '#99420A',
  warningSurface: '#FFECDC',
  danger: '#B41F31',
  dangerSurface: '#FDE9EB',
  info: '#195CA6',
  infoSurface: '#E5EFFB',
  scrim: '#0A222466',
  geofence: '#FFD23C38',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0A1516',
  surface: '#162527',
  surfaceRaised: '#1B2D2F',
  border: '#263A3C',
  borderStrong: '#6F8687',
  text: '#EEF4F2',
  textSecondary: '#A3B6B5',
  link: '#7DD6D2',
  brand: '#133C3F',
  brandRaised: '#275356',
  selected: '#DCEAE7',
  onSelected: '#0A1516',
  success: '#7FDDA4',
  successSurface: '#12332A',
  warning: '#FFB27A',
  warningSurface: '#3A2718',
  danger: '#FF9CA3',
  dangerSurface: '#3D1F24',
  info: '#92C2FA',
  infoSurface: '#162C44',
  scrim: '#00000099',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'info';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surface' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
};
