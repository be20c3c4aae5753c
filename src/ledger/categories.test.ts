import * as fc from 'fast-check';
import { MemoryPhone } from '../storage/testing/memory';
import { deleteCategory, mergeCategory, moveCategory, saveCategory } from './categories';
import { selectCategoryTree } from './categoryTree';
import { selectOperationCounts } from './categoryUse';
import { addCommonCategories, commonCategoryId } from './commonCategories';
import { household } from './testing/household';
import { account, category, operation, tablesWith } from './testing/samples';
import { undo } from './undo';

const start = (categories, rest = {}) =>
  MemoryPhone.holding(tablesWith({ accounts: [account('Cash', 'EUR', '0.00')], categories, ...rest }));
const family = () => [
  category('Food'),
  category('Cafe', { parentId: 'food' }),
  category('Bakery', { parentId: 'food' }),
  category('Home'),
  category('Rent', { parentId: 'home' }),
  category('Pay', { kind: 'income' }),
];
const typed = (rest) => saveCategory({ kind: 'expense', color: '#FF9800', ...rest });
const spentOn = (categoryId) => ({ operations: [operation('25.00', 'cash', { categoryId })] });

function outline({ ledger }) {
  const tree = selectCategoryTree(ledger);
  return tree.listed.map((each) => [tree.parentOf(each)?.name, each.name].filter(Boolean).join('/')).join(' ');
}

test.each([
  [{ name: ' food ' }, 'name: categories.nameTaken'],
  [{ name: 'Café', parentId: 'food' }, 'name: categories.nameTaken'],
  [{ id: 'rent', name: 'Cafe', parentId: 'food' }, 'name: categories.nameTaken'],
  [{ name: 'Tea', parentId: 'cafe' }, 'parentId: problems.badParent'],
  [{ name: 'Tea', parentId: 'pay' }, 'parentId: problems.badParent'],
  [{ id: 'food', name: 'Food', parentId: 'home' }, 'parentId: problems.badParent'],
])('a category with %j is refused', async (input, problem) => {
  await expect((await start(family())).store.run(typed(input))).rejects.toThrow(problem);
});

test('a name may repeat under another parent or kind, and namesakes from a sync can be edited', async () => {
  const phone = await start([category('Food'), category('Food', { id: 'twin' })]);
  await phone.store.run(typed({ name: 'Food', parentId: 'food' }));
  await phone.store.run(typed({ name: 'Food', kind: 'income' }));
  await phone.store.run(typed({ id: 'twin', name: 'FOOD' }));
  expect(outline(phone)).toBe('Food Food/Food FOOD Food');
});

test('a category moves among its siblings and takes its children along', async () => {
  const phone = await start(family());
  await phone.store.run(moveCategory('home', -1));
  await phone.store.run(moveCategory('cafe', 1));
  expect(outline(phone)).toBe('Home Home/Rent Food Food/Bakery Food/Cafe Pay');
});

test('an operation, a template or a child keeps a category from being deleted', async () => {
  const phone = await start(family(), { ...spentOn('cafe'), templates: spentOn('rent').operations });
  for (const id of ['cafe', 'rent', 'food'])
    await expect(phone.store.run(deleteCategory(id))).rejects.toThrow('categories.inUse');
  await phone.store.run(deleteCategory('bakery'));
  expect(outline(phone)).toBe('Food Food/Cafe Home Home/Rent Pay');
});

test('an operation that has not loaded yet counts too', async () => {
  const tables = household({ operations: 3000 });
  const old = operation('1.00', tables.accounts[0].id, { categoryId: 'rare', date: '2001-01-01' });
  const phone = await MemoryPhone.holding({
    ...tables,
    categories: [...tables.categories, category('Rare')],
    operations: [...tables.operations, old],
  });
  await phone.restart();
  expect(selectOperationCounts(phone.ledger)).toBeUndefined();
  await expect(phone.store.run(deleteCategory('rare'))).rejects.toThrow('categories.inUse');
});

test('a merge rewrites no operation, puts its target in use, and can be undone', async () => {
  const phone = await start(family(), spentOn('cafe'));
  const receipt = await phone.store.run(mergeCategory('cafe', 'bakery'));
  expect(receipt.change.operations ?? []).toEqual([]);
  expect([...selectOperationCounts(phone.ledger)]).toEqual([['bakery', 1]]);
  await expect(phone.store.run(deleteCategory('bakery'))).rejects.toThrow('categories.inUse');
  await phone.store.run(undo(receipt));
  expect([...selectOperationCounts(phone.ledger)]).toEqual([['cafe', 1]]);
});

test.each([
  ['home', 'Home Home/Cafe Home/Bakery Home/Rent Pay'],
  ['rent', 'Home Home/Cafe Home/Bakery Home/Rent Pay'],
  ['bakery', 'Bakery Bakery/Cafe Home Home/Rent Pay'],
])('merging the parent Food into %s keeps two levels', async (target, expected) => {
  const phone = await start(family(), spentOn('food'));
  await phone.store.run(mergeCategory('food', target));
  expect([outline(phone), ...selectOperationCounts(phone.ledger).keys()]).toEqual([expected, target]);
});

test('children of the same name join when their parents do', async () => {
  const phone = await start([...family(), category('Rent', { id: 'stall', parentId: 'food' })], spentOn('stall'));
  await phone.store.run(mergeCategory('food', 'home'));
  expect([...selectOperationCounts(phone.ledger)]).toEqual([['rent', 1]]);
});

test.each(['food', 'pay'])('Food cannot be merged into %s', async (target) => {
  await expect((await start(family())).store.run(mergeCategory('food', target))).rejects.toThrow(
    'categories.badTarget',
  );
});

test('crossed merges from two phones end at the lowest id, which can be merged on', async () => {
  const phone = await start(
    [
      category('B', { deleted: true, mergedInto: 'a' }),
      category('A', { deleted: true, mergedInto: 'b' }),
      category('C'),
    ],
    spentOn('b'),
  );
  expect([outline(phone), ...selectOperationCounts(phone.ledger).keys()]).toEqual(['A C', 'a']);
  await phone.store.run(mergeCategory('a', 'c'));
  expect([outline(phone), ...selectOperationCounts(phone.ledger).keys()]).toEqual(['C', 'c']);
});

test('whatever pointers a sync joins, every category resolves to one that is listed once, in two levels', () => {
  const ids = [...'abcdef'];
  const pointer = fc.option(fc.constantFrom(...ids), { nil: undefined, freq: 2 });
  const links = fc.array(fc.record({ parentId: pointer, mergedInto: pointer }), { minLength: 6, maxLength: 6 });
  const property = fc.property(links, (all) => {
    const tree = selectCategoryTree({
      categories: all.map((link, at) => category(ids[at], { ...link, deleted: !!link.mergedInto })),
    });
    for (const id of ids) expect(tree.listed.filter((each) => each === tree.resolve(id))).toHaveLength(1);
    for (const parent of tree.listed.flatMap((each) => tree.parentOf(each) ?? []))
      expect(tree.parentOf(parent)).toBeUndefined();
  });
  fc.assert(property, { seed: 13, numRuns: 500 });
});

test('the common set skips a name that the user has, and what was merged away', async () => {
  const phone = await start([category('Salary', { kind: 'income' })]);
  const addSet = () => phone.store.run(addCommonCategories((key) => key, 'income'));
  await addSet();
  await phone.store.run(mergeCategory(commonCategoryId('interest'), 'salary'));
  await addSet();
  expect(outline(phone)).toBe('Salary otherIncome');
});
