// A small ledger with one operation of every kind.
import { account, category, operation, rate, tablesWith } from './samples';

export const EVERY_KIND = tablesWith({
  rates: [rate('USD', '0.9')],
  accounts: [
    account('Cash', 'EUR', '100.00', { color: '#009688' }),
    account('Bank', 'EUR', '900.00', { color: '#3F51B5' }),
    account('Dollars', 'USD', '50.00', { color: '#795548' }),
  ],
  categories: [
    category('Food', { icon: 'restaurant' }),
    category('Café', { id: 'cafe', parentId: 'food', color: '#E91E63', icon: 'cafe' }),
    category('Home', { color: '#9C27B0', icon: 'home' }),
    category('Salary', { kind: 'income', color: '#4CAF50', icon: 'briefcase' }),
  ],
  operations: [
    operation('35.00', 'bank', { id: 'rent', categoryId: 'home', date: '2027-02-28', templateId: 'monthly' }),
    operation('2.00', 'cash', { id: 'loose', date: '2027-03-01' }),
    operation('120.00', 'bank', { id: 'lamp', categoryId: 'home', date: '2027-03-08', note: 'Lamp' }),
    operation('1250.00', 'bank', { id: 'pay', type: 'income', categoryId: 'salary', date: '2027-03-08' }),
    operation('3.00', 'cash', { id: 'fix', adjustment: true, date: '2027-03-14' }),
    operation('80.00', 'bank', { id: 'refund', type: 'income', categoryId: 'home', date: '2027-03-14' }),
    operation('46.00', 'bank', { id: 'move', type: 'transfer', targetAccountId: 'dollars', targetAmount: '50.00' }),
    operation('10.00', 'dollars', { id: 'coffee', categoryId: 'cafe', note: 'Crème brûlée' }),
    operation('12.50', 'cash', {
      id: 'market',
      categoryId: 'food',
      note: 'Market',
      originalAmount: '2040',
      originalCurrencyCode: 'JPY',
    }),
  ],
});
