import type { Template } from '../../records';
import { STAMPS } from '../../testing/samples';

/** The rent: 800 a month from the account `bank`, posted automatically. */
export function template(startDate: string, rest: Partial<Template> = {}): Template {
  return {
    id: 'rent',
    type: 'expense',
    amount: '800.00',
    accountId: 'bank',
    note: 'Rent',
    frequency: 'monthly',
    startDate,
    nextDue: startDate,
    autoPost: true,
    ...STAMPS,
    ...rest,
  };
}
