import { LANGUAGE_CODES } from '@field-visit/domain';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{(\w+)(?:, (?:number|lowercase))?}}/g;

function listEntries(translation, prefix = '') {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const getTexts = (language) => new Map(listEntries(LANGUAGES[language].translation));
const getBaseKey = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const listBaseKeys = (texts) => [...new Set([...texts.keys()].map(getBaseKey))];

/** A form for exactly 0 or 1 may spell out its count. */
function listPlaceholders(key, text) {
  const names = [...text.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
  const mayOmitCount = /_(zero|one)$/.test(key);
  return [...new Set(names)].filter((name) => !(mayOmitCount && name === 'count')).sort();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGE_CODES)('the %s translation', (language) => {
  const texts = getTexts(language);

  it('has every English key', () => {
    const keys = new Set(listBaseKeys(texts));

    expect(listBaseKeys(englishTexts).filter((key) => !keys.has(key))).toEqual([]);
  });

  it('has no key that English lacks', () => {
    const englishKeys = new Set(listBaseKeys(englishTexts));

    expect(listBaseKeys(texts).filter((key) => !englishKeys.has(key))).toEqual([]);
  });

  it('has a form for each plural category of each plural key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys(), ...texts.keys()]
      .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap((key) => pluralCategories.map((category) => `${getBaseKey(key)}_${category}`));

    expect([...new Set(expectedKeys)].filter((key) => !texts.has(key))).toEqual([]);
  });

  it('has each zero form that English has', () => {
    const expectedKeys = [...englishTexts.keys()].filter((key) => key.endsWith('_zero'));

    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  it('uses the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const baseKey = getBaseKey(key);
      const englishText =
        englishTexts.get(key) ?? englishTexts.get(`${baseKey}_other`) ?? englishTexts.get(baseKey);
      return (
        listPlaceholders(key, text).join() !== listPlaceholders(key, englishText ?? text).join()
      );
    });

    expect(mismatches).toEqual([]);
  });
});
