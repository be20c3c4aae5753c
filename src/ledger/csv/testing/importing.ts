// Runs an import from text to ledger, and describes movements in words that do not depend on ids.
import { selectCategoryTree } from '../../categoryTree';
import { natureOf } from '../../filter/countsAs';
import { newestFirst } from '../../ordering';
import { alive, indexById, tablesFrom, type Tables } from '../../records';
import { ledgerOf, testDevice, unhurried } from '../../testing/samples';
import { applyImport, FIRST_CHOICES, planImport, type ImportChoices } from '../import';
import { readCsv } from '../read';

/** Oldest first. */
export function movementsOf(tables: Tables): string[] {
  const accounts = indexById(tables.accounts);
  const tree = selectCategoryTree(tables);
  const side = (amount?: string, id = '') =>
    amount && `${amount} ${accounts.get(id)?.currencyCode} ${accounts.get(id)?.name}`;
  return alive(tables.operations)
    .sort(newestFirst)
    .reverse()
    .map((each) => {
      const category = tree.resolve(each.categoryId);
      const names = category ? [tree.parentOf(category)?.name, category.name].filter(Boolean).join('/') : '';
      const sides = [side(each.amount, each.accountId), side(each.targetAmount, each.targetAccountId)];
      return [each.date, each.adjustment && each.type, natureOf(each, tree), ...sides, names, each.note]
        .filter(Boolean)
        .join(' | ');
    });
}

export async function importInto(tables: Tables, text: string, choices: Partial<ImportChoices> = {}) {
  const [ledger, device] = [ledgerOf(tables), testDevice()];
  const file = await readCsv(text, unhurried);
  const plan = await planImport(file, { ledger, device, choices: { ...FIRST_CHOICES, ...choices } }, unhurried);
  const change = applyImport(plan)(ledger, device);
  const after = tablesFrom((name) => [...tables[name], ...(change[name] ?? [])]);
  return { plan, after, added: movementsOf({ ...after, operations: plan.change.operations }) };
}
