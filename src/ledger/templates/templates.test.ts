import * as fc from 'fast-check';
import { readBackup } from '../backup/read';
import { DEFAULT_PREFERENCES } from '../backup/shapes';
import { writeBackup } from '../backup/write';
import { shiftDay } from '../days';
import { movementInput } from '../movement';
import { deleteOperations, saveOperation } from '../operations';
import { alive, FREQUENCIES, indexById, tablesFrom } from '../records';
import { account, ledgerOf, STAMPS, tablesWith, testDevice, unhurried } from '../testing/samples';
import { undo } from '../undo';
import { deleteTemplate, saveTemplate } from './editing';
import { occurrenceId } from './occurrence';
import { awaitsConfirmation, confirmOccurrence, postDue, skipOccurrence } from './posting';
import { settleTemplates } from './settle';
import { template } from './testing/template';

const bank = account('Bank', 'EUR', '0.00');
const home = (...templates) => tablesWith({ accounts: [bank], templates });
const changeOn = (day, tables, command) =>
  command(ledgerOf(tables), testDevice({ now: () => new Date(`${day}T12:00:00`).getTime() }));
const joined = (a, b, order = () => 0) =>
  tablesFrom((name) => [...indexById([...a[name], ...(b[name] ?? [])].sort(order)).values()]);
const on = (day, tables, ...commands) =>
  commands.reduce((now, command) => joined(now, changeOn(day, now, command)), tables);
const rank = ({ updatedAt, deleted, nextDue }) => `${updatedAt} ${deleted} ${nextDue}`;
const synced = (a, b) => settleTemplates(joined(a, b, (x, y) => rank(x).localeCompare(rank(y))));
const days = (tables) =>
  alive(tables.operations)
    .map(({ date }) => date)
    .sort();
const save = (record, edits) => saveTemplate({ endDate: '', ...record, ...movementInput(record, '.'), ...edits });

describe('posting', () => {
  test.each([
    [
      'the 31st comes back after February',
      template('2027-01-31'),
      '2027-04-30',
      ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
      '2027-05-31',
    ],
    [
      '29 February comes back in a leap year',
      template('2024-02-29', { frequency: 'yearly', nextDue: '2027-02-28' }),
      '2028-03-01',
      ['2027-02-28', '2028-02-29'],
      '2029-02-28',
    ],
    [
      'missed weeks are caught up',
      template('2027-06-01', { frequency: 'weekly' }),
      '2027-06-16',
      ['2027-06-01', '2027-06-08', '2027-06-15'],
      '2027-06-22',
    ],
    [
      'the end date is included',
      template('2027-03-27', { frequency: 'daily', endDate: '2027-03-28' }),
      '2027-05-01',
      ['2027-03-27', '2027-03-28'],
      '2027-03-29',
    ],
    [
      'a due date out of step posts and moves one period',
      template('2027-01-15', { nextDue: '2027-03-14' }),
      '2027-03-15',
      ['2027-03-14'],
      '2027-04-14',
    ],
    [
      'a due date before the start does too',
      template('2027-03-15', { nextDue: '2027-03-14' }),
      '2027-03-15',
      ['2027-03-14'],
      '2027-04-14',
    ],
    ['a deleted template posts nothing', template('2027-03-01', { deleted: true }), '2027-03-15', [], '2027-03-01'],
    ['one to confirm posts nothing', template('2027-03-01', { autoPost: false }), '2027-03-15', [], '2027-03-01'],
  ])('%s', (_, rent, today, posted, nextDue) => {
    const after = on(today, home(rent), postDue, postDue);
    expect(days(after)).toEqual(posted);
    expect(after.templates).toEqual([{ ...rent, nextDue }]);
  });

  test('what is posted does not depend on when the app was opened', () => {
    const day = fc.integer({ min: 0, max: 130 }).map((count) => shiftDay('2027-12-20', count));
    const units = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };
    fc.assert(
      fc.property(fc.constantFrom(...FREQUENCIES), day, fc.array(day), (frequency, nextDue, visits) => {
        const start = home(template('2027-11-15', { frequency, nextDue }));
        const end = [...visits, '2028-05-31'].reduce((tables, visit) => on(visit, tables, postDue), start);
        const naive = Array.from({ length: 170 }, (_, count) => shiftDay(nextDue, count, units[frequency]));
        expect(days(end)).toEqual(naive.filter((each) => each <= '2028-05-31'));
      }),
      { seed: 17, examples: [['monthly', '2028-01-31', ['2028-02-01', '2028-03-01']]] },
    );
  });

  test('with nothing due, no page is asked for', () => {
    const ledger = ledgerOf(home(template('2027-04-01')));
    const loading = { ...ledger, operations: { ...ledger.operations, complete: false } };
    expect(postDue(loading, testDevice())).toEqual({ templates: [], operations: [] });
  });

  test.each(['bank', 'savings'])('a transfer pauses while %s is archived, and resumes without the gap', (id) => {
    const accounts = [bank, account('Savings', 'EUR', '0.00')];
    const saving = template('2027-01-01', { type: 'transfer', targetAccountId: 'savings', targetAmount: '800.00' });
    const archived = { ...home(saving), accounts: accounts.map((each) => ({ ...each, archived: each.id === id })) };
    expect(awaitsConfirmation(ledgerOf(archived), { ...saving, autoPost: false }, '2027-03-15')).toBe(false);
    expect(days(on('2027-04-02', { ...on('2027-03-15', archived, postDue), accounts }, postDue))).toEqual([
      '2027-04-01',
    ]);
  });

  test('posted operations survive a backup', async () => {
    const tables = on('2027-03-15', home(template('2027-02-01')), postDue);
    const file = await writeBackup(
      { exportedAt: STAMPS.updatedAt, tables, preferences: DEFAULT_PREFERENCES },
      unhurried,
    );
    expect((await readBackup(file, unhurried)).tables.operations).toEqual(tables.operations);
  });
});

describe('confirming', () => {
  const due = home(template('2027-02-01', { autoPost: false }));
  const confirm = confirmOccurrence('rent', '2027-02-01');

  test('each date is confirmed or skipped once', () => {
    const after = on('2027-03-15', due, confirm, skipOccurrence('rent', '2027-03-01'));
    expect([days(after), after.templates[0].nextDue]).toEqual([['2027-02-01'], '2027-04-01']);
    expect(() => on('2027-03-15', due, confirm, confirm)).toThrow('templates.noLongerDue');
  });

  test('an undone confirmation can be made again', () => {
    const takeBack = undo({ change: changeOn('2027-02-02', due, confirm), before: due });
    expect(days(on('2027-02-02', due, confirm, takeBack))).toEqual([]);
    expect(days(on('2027-02-02', due, confirm, takeBack, confirm))).toEqual(['2027-02-01']);
  });
});

describe('editing', () => {
  const rent = template('2027-01-15');
  const posted = on('2027-03-15', home(rent), postDue);

  test.each([
    [{ amount: '900' }, '2027-04-15'],
    [{ startDate: '2027-01-05' }, '2027-04-05'],
    [{ frequency: 'weekly' }, '2027-03-19'],
    [{ frequency: 'daily', autoPost: false }, '2027-03-16'],
  ])('%j leaves the past alone and is next due on %s', (edits, nextDue) => {
    const after = on('2027-03-15', posted, save(rent, edits));
    expect([after.operations, after.templates[0].nextDue]).toEqual([posted.operations, nextDue]);
  });

  test.each([
    ['2027-03-15', '2027-04-15'],
    ['2026-12-31', '2027-03-31'],
    ['2027-04-01', '2027-05-01'],
  ])('made from an operation of %s, it starts on %s', (loggedOn, nextDue) => {
    const after = on('2027-03-15', home(), save(template(loggedOn), { id: undefined, loggedOn }));
    expect([days(after), after.templates[0].nextDue]).toEqual([[], nextDue]);
  });

  test('an end before the start is refused at its field', () => {
    expect(() => on('2027-03-15', posted, save(rent, { endDate: '2027-01-14' }))).toThrow(
      'endDate: templates.endBeforeStart',
    );
  });
});

describe('two phones', () => {
  const rent = template('2027-01-01');
  const start = home(rent);
  const a = on('2027-02-10', start, postDue);
  const b = on('2027-04-10', start, postDue);
  const [january, february, march, april] = days(b);

  test('both post the rent, and it is there once', () => {
    expect(days(synced(a, b))).toEqual(['2027-01-01', '2027-02-01', '2027-03-01', '2027-04-01']);
  });

  test('what one deleted stays deleted when the other posts it later', () => {
    const deleted = on('2027-02-10', a, deleteOperations([occurrenceId('rent', february)]));
    expect(days(synced(deleted, b))).toEqual([january, march, april]);
    expect(days(on('2027-02-11', { ...deleted, templates: [rent] }, postDue))).toEqual([january]);
  });

  test('an edit beats the other’s posting, and nothing posted falls due again', () => {
    const edited = on('2027-02-10', a, save(rent, { amount: '900', autoPost: false }));
    expect(synced(edited, b).templates).toMatchObject([{ amount: '900.00', nextDue: '2027-05-01' }]);
  });

  test('where both post, the newer template’s amount stands', () => {
    const raised = on('2027-03-01', on('2027-02-10', a, save(rent, { amount: '700' })), postDue);
    expect(synced(raised, b).operations.find(({ date }) => date === march).amount).toBe('700.00');
  });

  test.each([
    ['deleted', deleteTemplate('rent'), [january, february]],
    ['ended ahead', save(rent, { endDate: march }), [january, february, march]],
    ['ended in the past', save(rent, { endDate: '2027-01-20' }), [january, february]],
  ])('once it is %s, only the other phone’s later posts go', (_, stop, kept) => {
    const settled = synced(on('2027-02-10', a, stop), b);
    expect(days(settled)).toEqual(kept);
    expect(settleTemplates(settled)).toEqual(settled);
    expect(days(synced(settled, b))).toEqual(kept);
  });

  test('what fell due before the deletion stays, whoever posted it', () => {
    expect(days(synced(on('2027-02-10', start, deleteTemplate('rent')), b))).toEqual([january, february]);
  });

  test('what the user confirmed or edited after the stop stays', () => {
    const edit = saveOperation({ ...movementInput(rent, '.'), id: occurrenceId('rent', april), date: april });
    const touched = on('2027-05-10', a, confirmOccurrence('rent', march), postDue, edit);
    expect(days(synced(on('2027-02-10', a, deleteTemplate('rent')), touched))).toEqual([
      january,
      february,
      march,
      april,
    ]);
  });
});
