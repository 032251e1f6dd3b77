import { findLanguage, type LanguageCode } from '@field-visit/domain';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es as esDateLocale } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import { en } from './en';
import { es } from './es';
import { copyOtherForms } from './plural-forms';
import { pt } from './pt';

// date-fns omits the accent in the short name of Saturday.
const ptDateLocale: Locale = {
  ...ptBR,
  localize: {
    ...ptBR.localize,
    day: (day, options) => ptBR.localize.day(day, options).replace(/^sab$/, 'sáb'),
  },
};

/** `name` is in the language itself, so that its speakers find it from any other language. */
export const LANGUAGES = {
  en: { name: 'English', defaultTag: 'en-US', dateLocale: enUS, translation: en },
  es: {
    name: 'Español',
    defaultTag: 'es-419',
    dateLocale: esDateLocale,
    translation: copyOtherForms(es, ['many']),
  },
  pt: {
    name: 'Português',
    defaultTag: 'pt-BR',
    dateLocale: ptDateLocale,
    // CLDR puts 0 in the `one` category, but Brazilian usage is "0 visitas".
    translation: copyOtherForms(pt, ['zero', 'many']),
  },
} satisfies Record<LanguageCode, unknown>;

export interface AppLocale {
  language: LanguageCode;
  /** The BCP 47 tag that formats numbers: `es-MX` writes 1,250.5 and `es-CO` writes 1.250,5. */
  numberTag: string;
}

/** `deviceTags` are the phone's BCP 47 language tags, most preferred first. */
export function selectLocale(setting: LanguageCode | 'system', deviceTags: string[]): AppLocale {
  const language =
    setting === 'system' ? (deviceTags.map(findLanguage).find(Boolean) ?? 'en') : setting;
  const deviceTag = deviceTags.find((tag) => findLanguage(tag) === language);
  return { language, numberTag: deviceTag ?? LANGUAGES[language].defaultTag };
}
