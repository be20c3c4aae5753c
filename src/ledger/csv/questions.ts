// What a file leaves open. Reading stops at the first such thing, and starts again with the user's answer.
import type { Day } from '../days';
import type { DecimalText } from '../money/fraction';
import type { CurrencyCode } from '../money/iso4217';
import type { DecimalMark } from '../money/parse';
import type { Account } from '../records';

export type DayOrder = 'dmy' | 'mdy' | 'ymd';

/** A cell, and what each answer would make of it. */
interface Readings<Answer, Result> {
  readonly row: number;
  readonly cell: string;
  readonly readings: readonly (readonly [Answer, Result])[];
}

export type Question =
  | ({ readonly about: 'dayOrder' } & Readings<DayOrder, Day>)
  | ({ readonly about: 'decimalMark' } & Readings<DecimalMark, DecimalText>)
  /** Rows with neither a type nor a sign. The answer is `expense` or `income`. */
  | { readonly about: 'direction'; readonly row: number }
  /** Expenses of both signs. The answer names the refunds among them: `none`, `negative` or `positive`. */
  | { readonly about: 'refundSign'; readonly row: number }
  /** There is no account column. The answer is the id of one of `among`, or the name of a new account. */
  | { readonly about: 'account'; readonly subject: CurrencyCode; readonly among: readonly Account[] }
  /** The currency of the account of this name. The answer is one of `among` or, where that is empty, any code. */
  | { readonly about: 'currency'; readonly subject: string; readonly among: readonly CurrencyCode[] };

/** By `topicOf` their questions. */
export type Answers = Readonly<Record<string, string>>;

export class Unanswered extends Error {
  constructor(readonly question: Question) {
    super(`The file leaves open: ${topicOf(question)}`);
  }
}

export function topicOf(question: Question): string {
  return 'subject' in question ? `${question.about}:${question.subject}` : question.about;
}

export function answerTo<Answer extends string = string>(question: Question, answers: Answers): Answer {
  const answer = answers[topicOf(question)];
  if (answer === undefined) throw new Unanswered(question);
  return answer as Answer;
}
