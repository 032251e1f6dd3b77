import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './create-i18n';
import type { AppLocale } from './languages';
import { createFormatters, FormattersContext } from './use-format';

/** Replaces the translator and the formatters together, so that neither outlives its locale. */
export function LocaleProvider({ language, numberTag, children }: PropsWithChildren<AppLocale>) {
  // Constructing `Intl.NumberFormat` is slow on Hermes, so all components share one set.
  const { i18n, formatters } = useMemo(() => {
    const locale = { language, numberTag };
    const instance = createI18n(locale);
    return { i18n: instance, formatters: createFormatters(instance.t, locale) };
  }, [language, numberTag]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
