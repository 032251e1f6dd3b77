import { createContext, use, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { MIN_TARGET_SIZE, spacing } from './tokens';

const DAYS_PER_WEEK = 7;
const LARGE_FONT_SCALE = 1.4;
const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

export type ColorScheme = 'light' | 'dark';

/** What components are drawn on. Each surface redefines the tokens that must contrast with it. */
type Surface = 'screen' | 'brand' | 'sheet';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The scheme's colours with no surface applied, for a component that has its own fill. */
  baseColors: Colors;
}

function buildThemes(scheme: ColorScheme, baseColors: Colors): Record<Surface, Theme> {
  const brandColors: Colors = {
    ...DARK_COLORS,
    background: baseColors.brand,
    surface: baseColors.brandRaised,
    border: baseColors.brandRaised,
    text: baseColors.onBrand,
    textSecondary: baseColors.onBrandSecondary,
    success: baseColors.onBrandSuccess,
    selected: baseColors.onBrand,
    onSelected: baseColors.brand,
  };
  const sheetColors: Colors = {
    ...baseColors,
    background: baseColors.surfaceRaised,
    surface: scheme === 'dark' ? baseColors.border : baseColors.surface,
  };
  return {
    screen: { scheme, baseColors, colors: baseColors },
    brand: { scheme, baseColors, colors: brandColors },
    sheet: { scheme, baseColors: sheetColors, colors: sheetColors },
  };
}

const THEMES = {
  light: buildThemes('light', LIGHT_COLORS),
  dark: buildThemes('dark', DARK_COLORS),
};

const ThemeContext = createContext<Theme>(THEMES.light.screen);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** `scheme` defaults to the enclosing one. */
export function ThemeProvider({
  scheme,
  surface = 'screen',
  children,
}: PropsWithChildren<{ scheme?: ColorScheme; surface?: Surface }>) {
  const enclosingScheme = useTheme().scheme;
  return <ThemeContext value={THEMES[scheme ?? enclosingScheme][surface]}>{children}</ThemeContext>;
}

/** Whether text is so large that content which normally shares a line should stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Whether a line holds fewer characters than a regular phone's, by its width or its text size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** The side inset of a row of seven days. It shrinks, to keep each day a target of at least 44 dp. */
export function useWeekInset(): number {
  const remainingWidth = useWindowDimensions().width - DAYS_PER_WEEK * MIN_TARGET_SIZE;
  return remainingWidth >= 2 * spacing.md ? spacing.md : spacing.xs;
}

/** Whether a screen holds fewer lines than a regular phone's, by its height or its text size. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
