// How old a rate is, in words.
import moment from 'moment';
import { noonOf, type Day } from '../../ledger/days';
import { t } from '../../services/texts';

export function rateAge(date: Day, today: Day): string {
  const whole = (unit: 'days' | 'months' | 'years'): number => moment(noonOf(today)).diff(noonOf(date), unit);
  if (date > today) return t('currencies.age.ahead');
  if (date === today) return t('common.today');
  if (whole('days') === 1) return t('common.yesterday');
  const unit = whole('years') >= 2 ? 'years' : whole('months') >= 2 ? 'months' : 'days';
  return t(`currencies.age.${unit}`, { count: whole(unit) });
}
