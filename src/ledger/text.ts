// Names and notes: their limits, and how they are matched.
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { refuse } from './refusal';

function withinLength(text: string, max: number): string {
  // An emoji is two UTF-16 units but one character to the person typing it.
  if (text.length > max && (text.length > 2 * max || [...text].length > max)) refuse('problems.tooLong', { max });
  return text;
}

export function checkName(typed: string): string {
  return withinLength(typed.trim(), MAX_NAME_LENGTH) || refuse('problems.nameEmpty');
}

export function checkNote(typed: string): string {
  return withinLength(typed.trim(), MAX_NOTE_LENGTH);
}

/** Text without letter case or accents, for searching and for matching names. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  return /^[ -~]*$/.test(lower) ? lower : lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
