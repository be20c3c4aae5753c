import { MAX_FILE_MEGABYTES, MAX_NOTE_LENGTH, MAX_OPERATIONS } from '../limits';
import { household } from '../testing/household';
import { unhurried } from '../testing/samples';
import { requireParsable, requireRestorable } from './size';

const [typical] = household({ operations: 1 }).operations;
const many = (count, fields = {}) => Array(count).fill({ ...typical, ...fields });

test('a full ledger fits in a backup even when every note is full-length Chinese', () => {
  const line = `${JSON.stringify({ ...typical, note: '茶'.repeat(MAX_NOTE_LENGTH), templateId: typical.id })},\n`;
  expect(Buffer.byteLength(line) * MAX_OPERATIONS).toBeLessThan(MAX_FILE_MEGABYTES * 2 ** 20);
});

test('a bulk addition is refused once deleted operations or long notes would crowd the backup', async () => {
  await expect(requireRestorable(many(MAX_OPERATIONS), unhurried)).resolves.toBeUndefined();
  await expect(requireRestorable(many(4 * MAX_OPERATIONS, { deleted: true }), unhurried)).rejects.toThrow('outgrown');
  const note = '😀'.repeat(MAX_NOTE_LENGTH);
  await expect(requireRestorable(many(MAX_OPERATIONS, { note }), unhurried)).rejects.toThrow('outgrown');
});

test('too many operations are refused unparsed, and deleted ones or a note’s text do not count', () => {
  const full = '{"accountId":"a"},'.repeat(MAX_OPERATIONS);
  expect(() => requireParsable(`${full}{"accountId": "a"}`)).toThrow('problems.tooManyOperations');
  expect(() =>
    requireParsable(full + JSON.stringify({ accountId: 'a', deleted: true, note: '"accountId":' })),
  ).not.toThrow();
});
