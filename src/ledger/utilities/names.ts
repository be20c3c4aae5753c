// Names that tell regions, premises and meters apart.
import { refuse } from '../refusal';
import { checkName, fold } from '../text';

/** A name that none of `siblings` has. Namesakes that a sync has joined can still be edited. */
export function checkOwnName(typed: string, siblings: readonly { id: string; name: string }[], id?: string): string {
  const name = checkName(typed);
  const holders = siblings.flatMap((sibling) => (fold(sibling.name) === fold(name) ? sibling.id : []));
  return holders.length === 0 || holders.includes(id ?? '') ? name : refuse('utilities.nameTaken', { name });
}
