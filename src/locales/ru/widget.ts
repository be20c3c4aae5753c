import type { Russian } from '../keys';

export const widget: Russian['widget'] = {
  fresh: 'Откройте Tallyhouse, чтобы начать учёт.',
  noAccounts: 'Выберите счета в Tallyhouse: Ещё › Настройки.',
  unreadable: 'Не удалось прочитать данные. Откройте Tallyhouse.',
  hidden: 'сумма скрыта',
  more: {
    one: 'Ещё %{count} счёт',
    few: 'Ещё %{count} счёта',
    many: 'Ещё %{count} счетов',
    other: 'Ещё %{count} счёта',
  },
};
