// What a transcript changes in the entry being typed.
import { selectCategoryTree } from '../categoryTree';
import { askedAmounts, typeAmount, type Entry } from '../entry/entry';
import type { Ledger } from '../ledger';
import { currencyInfo, type CurrencyCode } from '../money/iso4217';
import { asTyped, type DecimalMark } from '../money/parse';
import type { CategoryKind } from '../records';
import { parseTranscript } from './transcript';

export interface Dictation {
  readonly edits: Partial<Entry>;
  /** The amount's currency, where the speaker named another. */
  readonly takenAs?: CurrencyCode;
}

/** A new entry is an expense only by default, so naming an income category makes it an income. */
function kindsFor({ type, refund, inherited }: Entry): CategoryKind[] {
  if (type === 'transfer') return [];
  if (refund) return ['expense'];
  return type === 'expense' && !inherited ? ['expense', 'income'] : [type];
}

/** What was not said stays as it is, and a typed note is added to. Undefined where the transcript holds nothing. */
export function dictate(
  entry: Entry,
  transcript: string,
  language: string,
  ledger: Ledger,
  mark: DecimalMark,
): Dictation | undefined {
  const [{ field, code }] = askedAmounts(entry, ledger, mark);
  const { decimals, symbol } = currencyInfo(code);
  const { listed } = selectCategoryTree(ledger);
  const categories = kindsFor(entry).map((kind) => listed.filter((each) => each.kind === kind));
  const { amount, currency, category, note } = parseTranscript(transcript, { language, mark, decimals, categories });
  if (!amount && !category && !note) return undefined;
  return {
    edits: {
      ...(amount && typeAmount(entry, field, asTyped(amount, mark), field)),
      ...(category && { categoryId: category.id, type: entry.refund ? entry.type : category.kind }),
      ...(note && { note: `${entry.note.trim()} ${note}`.trim() }),
    },
    takenAs: currency && !symbol.includes(currency) ? code : undefined,
  };
}
