import { createI18n } from './create-i18n';
import { selectLocale } from './languages';
import { createFormatters } from './use-format';

function createLocalization(deviceTag) {
  const locale = selectLocale('system', [deviceTag]);
  const { t } = createI18n(locale);
  return { t, ...createFormatters(t, locale) };
}

describe('selectLocale', () => {
  it.each([
    ['system', ['es-CO', 'en-US'], 'es', 'es-CO'],
    ['system', ['fr-FR', 'pt-BR'], 'pt', 'pt-BR'],
    ['system', ['fr-FR'], 'en', 'en-US'],
    ['es', ['en-US', 'es-AR'], 'es', 'es-AR'],
    ['es', ['en-US'], 'es', 'es-419'],
  ])('with the setting %s and the tags %j, selects %s', (setting, tags, language, numberTag) => {
    expect(selectLocale(setting, tags)).toEqual({ language, numberTag });
  });
});

describe('dates', () => {
  it.each([
    ['en-US', 'Monday 11 January'],
    ['es-MX', 'Lunes 11 de enero'],
    ['pt-BR', 'Segunda, 11 de janeiro'],
  ])('start with a capital on their own in %s', (tag, expectedText) => {
    expect(createLocalization(tag).formatDate('2027-01-11', 'long')).toBe(expectedText);
  });

  it('keep the accent of Saturday in Portuguese', () => {
    expect(createLocalization('pt-BR').formatDate('2027-01-16', 'weekdayShort')).toBe('Sáb');
  });

  it('are lowercase inside a Spanish sentence', () => {
    const { t, formatDate } = createLocalization('es-MX');

    const text = t('today.openSince', { date: formatDate('2027-01-11', 'long') });

    expect(text).toBe('Abierta desde el lunes 11 de enero');
  });
});

describe('numbers', () => {
  it.each([
    ['es-MX', 'MXN', '$12,500.50'],
    ['es-CO', 'COP', '$12.500,50'],
    ['pt-BR', 'BRL', 'R$\u00a012.500,50'],
  ])('use the separators of %s in a price', (tag, currency, expectedText) => {
    expect(createLocalization(tag).formatPrice(12_500.5, currency)).toBe(expectedText);
  });

  it.each([
    ['es-MX', '29.90'],
    ['pt-BR', '29,90'],
  ])('use the decimal separator of %s in a number field', (tag, expectedText) => {
    expect(createLocalization(tag).formatNumberInput('29.90')).toBe(expectedText);
  });

  it.each(['en-US', 'es-MX', 'pt-BR'])('are joined to a unit by a no-break space in %s', (tag) => {
    expect(createLocalization(tag).formatDistance(10)).toBe('10\u00a0m');
  });

  it('use the separators of the region inside a sentence', () => {
    expect(createLocalization('es-MX').t('imports.rowCount', { count: 12_500 })).toBe(
      '12,500 filas',
    );
  });
});

describe('plurals', () => {
  it.each([
    ['es-MX', 1, '1 visita'],
    ['es-MX', 1_000_000, '1000000 visitas'],
    ['pt-BR', 0, '0 visitas'],
    ['pt-BR', 1, '1 visita'],
  ])('in %s agree with a count of %d', (tag, count, expectedText) => {
    expect(createLocalization(tag).t('common.visitCount', { count })).toBe(expectedText);
  });
});
