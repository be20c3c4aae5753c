// What earlier releases stored must open whole in every later one. The fixtures are never regenerated or edited.
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import dump from '../../fixtures/device-format-1.json';
import { readBackup } from '../ledger/backup/read';
import { selectBalances, selectTotal } from '../ledger/balances';
import { tablesOf } from '../ledger/ledger';
import { amountText } from '../ledger/money/money';
import { perTable } from '../ledger/records';
import { ledgerOf, unhurried } from '../ledger/testing/samples';
import { shelf } from './device/shelf';
import { admit } from './lock/password';
import { preferences } from './preferences';
import { store } from './store';
import { inIdOrder } from './sync/testing/syncingPhone';

const backup = () => readBackup(readFileSync('fixtures/backup-schema-1.json', 'utf8'), unhurried);

test('a backup of schema 1 opens with every record and figure', async () => {
  const { tables } = await backup();
  expect(perTable((name) => tables[name].length)).toEqual({
    reference: 1,
    currencies: 3,
    rates: 3,
    accounts: 3,
    categories: 5,
    operations: 9,
    templates: 1,
    regions: 1,
    premises: 1,
    tariffs: 2,
    meters: 2,
    readings: 5,
    bills: 1,
  });
  const ledger = ledgerOf(tables);
  expect(selectBalances(ledger).map(({ balance }) => amountText(balance))).toEqual(['424.00', '3200', '8.725']);
  expect(amountText(selectTotal(ledger).total)).toBe('470.18');
});

test('device storage of format 1 opens as the same ledger, with its settings and password', async () => {
  await AsyncStorage.multiSet(Object.entries(dump.values));
  for (const [name, text] of Object.entries(dump.files)) await shelf.write(name, text);
  const expected = await backup();
  expect(inIdOrder(tablesOf(await store.whole()))).toEqual(inIdOrder(expected.tables));
  expect(await preferences.load()).toEqual(expected.preferences);
  await expect(admit('wrong')).rejects.toThrow('lock.wrong');
  await expect(admit('open sesame')).resolves.toBeDefined();
});
