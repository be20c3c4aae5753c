// The device's language and its way of writing numbers and dates.
import countryToCurrency, { type Countries } from 'country-to-currency';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Day, Month } from '../ledger/days';
import type { DecimalText } from '../ledger/money/fraction';
import type { CurrencyCode } from '../ledger/money/iso4217';
import { layOutNumber, type NumberStyle } from '../ledger/money/layout';
import type { Stamp } from '../ledger/records';
import { isLanguage, type Language } from '../locales';

const locales = getLocales();
const [locale] = locales;

/** Of the texts: the first of the device's languages that the app speaks. */
export const language: Language = locales.map((each) => each.languageCode).find(isLanguage) ?? 'en';

if (Platform.OS === 'web') document.documentElement.lang = language;

/** Dates stand inside the texts, so they share their language. The fallback puts the day first, as most do. */
const dateTag = locales.find((each) => each.languageCode === language)?.languageTag ?? 'en-GB';

/** A browser names only its region. */
export const deviceCurrency: CurrencyCode | undefined =
  locale.currencyCode ?? countryToCurrency[locale.regionCode as Countries];

const sample = new Intl.NumberFormat(locale.languageTag, { style: 'currency', currency: 'EUR' }).format(1234567);
const decimalMark = locale.decimalSeparator === ',' ? ',' : '.';

export const numberStyle: NumberStyle = {
  decimalMark,
  groupMark: locale.digitGroupingSeparator ?? (decimalMark === ',' ? '.' : ','),
  indianGroups: /12\D34\D567/.test(sample),
  symbolFirst: !/^\d/.test(sample),
};

export function showNumber(number: DecimalText | number): string {
  return layOutNumber(String(number), numberStyle);
}

/** Builds its formatter on first use, since that is slow on Hermes. */
function dateWriter(options: Intl.DateTimeFormatOptions): (date: Date) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (date) => (formatter ??= new Intl.DateTimeFormat(dateTag, { ...options, calendar: 'gregory' })).format(date);
}

/** In UTC both ways: a cached formatter keeps the zone it was built in, which a journey would make wrong. */
function dayWriter(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const write = dateWriter({ ...options, timeZone: 'UTC' });
  return (day) => write(new Date(`${day}T12:00:00Z`));
}

const DAY_WRITERS = {
  full: dayWriter({ day: 'numeric', month: 'short', year: 'numeric' }),
  short: dayWriter({ day: 'numeric', month: 'short' }),
  weekday: dayWriter({ weekday: 'short', day: 'numeric', month: 'long' }),
};
const MONTH_WRITERS = {
  full: dayWriter({ month: 'long', year: 'numeric' }),
  short: dayWriter({ month: 'short', year: 'numeric' }),
};
const writeMoment = dateWriter({ day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' });

export function showDay(day: Day, form: keyof typeof DAY_WRITERS = 'full'): string {
  return DAY_WRITERS[form](day);
}

/** It stands alone, so it takes a capital also in a language that writes months without one. */
export function showMonth(month: Month, form: keyof typeof MONTH_WRITERS = 'full'): string {
  return MONTH_WRITERS[form](`${month}-01`).replace(/^./, (first) => first.toUpperCase());
}

export function showStamp(stamp: Stamp): string {
  return writeMoment(new Date(stamp));
}
