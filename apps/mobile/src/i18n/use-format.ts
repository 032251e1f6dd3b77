import {
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type Timestamp,
} from '@field-visit/domain';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { en } from './en';
import { LANGUAGES, type AppLocale } from './languages';

const MINUTE_MS = 60_000;
const BYTES_PER_MEGABYTE = 1024 * 1024;

// Hermes cannot be relied on for `currencyDisplay: 'narrowSymbol'` or `formatToParts`.
const CURRENCY_SYMBOLS: Partial<Record<string, string>> = {
  ARS: '$',
  BRL: 'R$',
  CLP: '$',
  COP: '$',
  EUR: '€',
  GBP: '£',
  MXN: '$',
  PEN: 'S/',
  USD: '$',
};

export type DateStyle = keyof typeof en.format.date;

export interface DurationPart {
  value: string;
  unit: string;
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createFormatters(t: TFunction, { language, numberTag }: AppLocale) {
  const { dateLocale } = LANGUAGES[language];
  const decimalFormat = new Intl.NumberFormat(numberTag, { maximumFractionDigits: 1 });
  const numberFormat = new Intl.NumberFormat(numberTag, { maximumFractionDigits: 6 });
  const priceFormat = new Intl.NumberFormat(numberTag, { minimumFractionDigits: 2 });
  const decimalSeparator = decimalFormat.format(0.5).charAt(1);

  /** Capitalized, to stand alone. Inside a sentence, a translation writes `{{date, lowercase}}`. */
  function formatDate(date: CalendarDate, style: DateStyle): string {
    const text = format(parseCalendarDate(date), t(`format.date.${style}`), { locale: dateLocale });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  /** 24-hour time on this phone's clock, or on the clock that `utcOffsetMinutes` describes. */
  function formatTime(instant: Timestamp | number, utcOffsetMinutes?: number | null): string {
    const date = new Date(instant);
    const offsetMinutes = utcOffsetMinutes ?? -date.getTimezoneOffset();
    return new Date(date.getTime() + offsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
  }

  /** From one hour, hours and minutes. Below that, minutes and optionally seconds. */
  function splitDuration(durationMs: number, precision: 'minutes' | 'seconds'): DurationPart[] {
    const totalMinutes = Math.floor(durationMs / MINUTE_MS);
    if (totalMinutes >= 60) {
      return [
        { value: String(Math.floor(totalMinutes / 60)), unit: t('format.hourUnit') },
        { value: padTwoDigits(totalMinutes % 60), unit: t('format.minuteUnit') },
      ];
    }
    const minutes = { value: String(totalMinutes), unit: t('format.minuteUnit') };
    if (precision === 'minutes') return [minutes];
    const seconds = Math.floor(durationMs / 1000) % 60;
    return [minutes, { value: padTwoDigits(seconds), unit: t('format.secondUnit') }];
  }

  return {
    formatDate,
    formatTime,
    splitDuration,

    /** The time alone for an instant of `today`, and otherwise with its date. */
    formatDateTime(instant: Timestamp, today: CalendarDate): string {
      const date = toCalendarDate(new Date(instant));
      const time = formatTime(instant);
      return date === today
        ? time
        : t('format.dateTime', { date: formatDate(date, 'short'), time });
    },

    formatDuration: (durationMs: number) =>
      splitDuration(durationMs, 'minutes')
        .map(({ value, unit }) => `${value}\u00a0${unit}`)
        .join(' '),

    /** Minutes and seconds, as a video player shows them: `0:24`. */
    formatVideoDuration: (durationS: number) =>
      `${Math.floor(durationS / 60)}:${padTwoDigits(Math.floor(durationS) % 60)}`,

    formatDistance: (distanceM: number) =>
      Math.round(distanceM) <= 1000
        ? t('format.metres', { value: numberFormat.format(Math.round(distanceM)) })
        : t('format.kilometres', { value: decimalFormat.format(distanceM / 1000) }),

    formatFileSize: (sizeBytes: number) =>
      t('format.megabytes', {
        value: decimalFormat.format(Math.max(0.1, sizeBytes / BYTES_PER_MEGABYTE)),
      }),

    formatNumber: (value: number) => numberFormat.format(value),

    /** A number field's text, with the local separator. `parseTypedNumber` reads either. */
    formatNumberInput: (text: string) => text.replace('.', decimalSeparator),

    formatPrice: (price: number, currency: string) =>
      t('format.price', { symbol: getCurrencySymbol(currency), value: priceFormat.format(price) }),

    /** A dash stands for 0 of 0. */
    formatPercent: (percent: number | null) =>
      percent === null ? t('format.noValue') : t('format.percent', { value: percent }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormat(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormat must be called inside LocaleProvider');
  return formatters;
}
