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
