// A currency's name in the language of the texts. Hermes has no Intl.DisplayNames to ask.
import { currencyInfo, type CurrencyCode } from '../ledger/money/iso4217';
import type { Language } from '../locales';
import { currencyNames as de } from '../locales/de/currencyNames';
import { currencyNames as ru } from '../locales/ru/currencyNames';
import { language } from './locale';

const NAMES: Record<Language, Partial<Record<CurrencyCode, string>>> = { en: {}, de, ru };

export function currencyName(code: CurrencyCode): string {
  return NAMES[language][code] ?? currencyInfo(code).name;
}
