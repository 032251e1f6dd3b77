import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

function defineStyle(
  fontFamily: keyof typeof FONT_SOURCES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  timer: defineStyle('Inter_700Bold', 52, 60, -1.5),
  display: defineStyle('Inter_700Bold', 36, 40, -1),
  title: defineStyle('Inter_700Bold', 28, 34, -0.7),
  heading: defineStyle('Inter_700Bold', 22, 28, -0.4),
  subheading: defineStyle('Inter_700Bold', 17, 22, -0.2),
  bodyStrong: defineStyle('Inter_600SemiBold', 16, 22, -0.15),
  body: defineStyle('Inter_400Regular', 16, 22),
  label: defineStyle('Inter_600SemiBold', 14, 20),
  bodySmall: defineStyle('Inter_400Regular', 14, 20),
  chip: defineStyle('Inter_600SemiBold', 13, 18),
  caption: defineStyle('Inter_500Medium', 12, 16),
};

export type TextVariant = keyof typeof typography;
