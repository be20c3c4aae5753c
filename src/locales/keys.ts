// The keys of the app's texts, derived from the English ones, so that a wrong key does not compile.
import type { en } from './en';

/** A text that varies with `count`. */
interface Plural {
  other: string;
  one: string;
}

type Paths<T> = {
  [Key in keyof T & string]: T[Key] extends string | Plural ? Key : `${Key}.${Paths<T[Key]>}`;
}[keyof T & string];

export type TextKey = Paths<typeof en>;

export type TextParams = Readonly<Record<string, string | number>>;

/** The English shape, with the plural forms of another language. */
type Translated<T, Form extends string> = {
  [Key in keyof T]: T[Key] extends string
    ? string
    : T[Key] extends Plural
      ? Record<Form, string>
      : Translated<T[Key], Form>;
};

export type German = Translated<typeof en, 'one' | 'other'>;

export type Russian = Translated<typeof en, 'one' | 'few' | 'many' | 'other'>;
