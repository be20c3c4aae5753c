// The languages that the app speaks.
import { de } from './de';
import { en } from './en';
import { ru } from './ru';

export const translations = { en, de, ru };

export type Language = keyof typeof translations;

export function isLanguage(code: string | null): code is Language {
  return code !== null && code in translations;
}
