// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { LANGUAGES, selectLocale, type AppLocale } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** An instance has one locale for its lifetime. */
export function createI18n({ language, numberTag }: AppLocale = selectLocale('en', [])): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      [language]: { translation: LANGUAGES[language].translation },
    },
    initAsync: false,
    // React Native renders text as text.
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format would use `lng`, which has no region.
  const numberFormat = new Intl.NumberFormat(numberTag);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  // `formatDate` capitalizes its result, which Spanish and Portuguese undo inside a sentence.
  instance.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
  return instance;
}
