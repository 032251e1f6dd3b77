/** The languages of the app, the reports and the mail. */
export const LANGUAGE_CODES = ['en', 'es', 'pt'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** The supported language of a BCP 47 tag such as `es-MX`. */
export function findLanguage(tag: string): LanguageCode | undefined {
  return LANGUAGE_CODES.find((code) => code === tag.split('-')[0]);
}
