// The words in which amounts are spoken, by language.
import { fold } from '../text';

/** An `article` is a number only before a multiplier or currency, a `nought` among decimals, a `suffix` after a number. */
type Role = 'and' | 'article' | 'nought' | 'suffix' | 'point' | 'cent' | 'clock';

export interface Meaning {
  readonly adds?: number;
  readonly multiplies?: number;
  /** A number that is not whole. */
  readonly digits?: string;
  readonly role?: Role;
  /** The symbol of the currency that the word names. */
  readonly currency?: string;
}

export type Vocabulary = ReadonlyMap<string, Meaning>;
type Listed = [forms: string, meaning: Meaning];

/** Spaces part the numbers, and slashes the forms of one. */
function counting(first: number, step: number, words: string): Listed[] {
  return words.split(' ').map((forms, at) => [forms, { adds: first + at * step }]);
}

function germanTens(): Listed[] {
  const units = 'ein zwei drei vier fünf sechs sieben acht neun'.split(' ');
  return counting(20, 10, 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig').flatMap(
    ([ten, { adds = 0 }]) => counting(adds, 1, [ten, ...units.map((unit) => `${unit}und${ten}`)].join(' ')),
  );
}

const LISTS: Readonly<Record<string, () => Listed[]>> = {
  en: () => [
    ...counting(0, 1, 'zero one two three four five six seven eight nine'),
    ...counting(10, 1, 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'),
    ...counting(20, 10, 'twenty thirty forty fifty sixty seventy eighty ninety'),
    ['hundred', { multiplies: 100 }],
    ['thousand', { multiplies: 1000 }],
    ['grand/k', { multiplies: 1000, role: 'suffix' }],
    ['million', { multiplies: 1_000_000 }],
    ['and', { role: 'and' }],
    ['a', { role: 'article' }],
    ['oh/o', { role: 'nought' }],
    ['point/dot', { role: 'point' }],
    ['cent/cents/penny/pence/p', { role: 'cent' }],
    ['dollar/dollars/buck/bucks', { currency: '$' }],
    ['euro/euros', { currency: '€' }],
    ['pound/pounds/quid', { currency: '£' }],
    ['yen', { currency: '¥' }],
    ['rupee/rupees/rs', { currency: '₹' }],
    ['franc/francs', { currency: 'CHF' }],
  ],
  de: () => [
    ...counting(0, 1, 'null eins zwei/zwo drei vier fünf sechs sieben acht neun'),
    ...counting(10, 1, 'zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn'),
    ...germanTens(),
    ['hundert', { multiplies: 100 }],
    ['tausend', { multiplies: 1000 }],
    ['million/millionen', { multiplies: 1_000_000 }],
    ['und', { role: 'and' }],
    ['ein/eine/einen', { role: 'article' }],
    // A recogniser writes "zwölf fünfzig" as "12 Uhr 50".
    ['uhr', { role: 'clock' }],
    ['komma', { role: 'point' }],
    ['cent/rappen', { role: 'cent' }],
    ['euro', { currency: '€' }],
    ['dollar', { currency: '$' }],
    ['franken', { currency: 'CHF' }],
  ],
  ru: () => [
    ...counting(0, 1, 'ноль один/одна/одну два/две три четыре пять шесть семь восемь девять'),
    ...counting(10, 1, 'десять одиннадцать двенадцать тринадцать четырнадцать'),
    ...counting(15, 1, 'пятнадцать шестнадцать семнадцать восемнадцать девятнадцать'),
    ...counting(20, 10, 'двадцать тридцать сорок пятьдесят шестьдесят семьдесят восемьдесят девяносто'),
    ...counting(100, 100, 'сто двести триста четыреста пятьсот шестьсот семьсот восемьсот девятьсот'),
    ['тысяча/тысячу/тысячи/тысяч/тыс', { multiplies: 1000 }],
    ['миллион/миллиона/миллионов/млн', { multiplies: 1_000_000 }],
    ['полтора/полторы', { digits: '1.5' }],
    ['и', { role: 'and' }],
    ['запятая/точка', { role: 'point' }],
    ['копейка/копейку/копейки/копеек/коп/цент/цента/центов', { role: 'cent' }],
    ['рубль/рубля/рублей/руб/р', { currency: '₽' }],
    ['доллар/доллара/долларов', { currency: '$' }],
    ['евро', { currency: '€' }],
    ['тенге', { currency: '₸' }],
    ['гривна/гривну/гривны/гривен', { currency: '₴' }],
  ],
};

/** A word without letter case or accents. The capital of ß is SS, so the two must match. */
export function plainWord(word: string): string {
  return fold(word).replace(/ß/g, 'ss');
}

/** Empty for any other language, where amounts are read from digits alone. */
export function vocabularyOf(language: string): Vocabulary {
  const listed = LISTS[language]?.() ?? [];
  return new Map(
    listed.flatMap(([forms, meaning]) => forms.split('/').map((form) => [plainWord(form), meaning] as const)),
  );
}
