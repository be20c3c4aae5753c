import type { Russian } from '../keys';

export const settings: Russian['settings'] = {
  title: 'Настройки',
  theme: 'Тема',
  themes: { light: 'Светлая', dark: 'Тёмная', system: 'Авто' },
  setPassword: 'Задать пароль',
  changePassword: 'Сменить пароль',
  passwordHint: 'Запрашивается при запуске и после минуты в фоне',
  forgetWarning:
    'Забытый пароль можно сбросить, только переустановив приложение или восстановив копию. Храните файл свежей копии.',
  currentPassword: 'Текущий пароль',
  newPassword: 'Новый пароль',
  repeatPassword: 'Новый пароль ещё раз',
  passwordSet: 'Пароль задан',
  passwordChanged: 'Пароль изменён',
  passwordRemoved: 'Пароль удалён',
  widget: 'Виджет на главном экране',
  widgetHint:
    'Выберите счета для виджета. Чтобы добавить его, удерживайте пустое место на главном экране. Другие приложения могут прочитать то, что он показывает.',
  widgetNoAccounts: 'Добавьте счёт и выберите его здесь, чтобы видеть остаток на главном экране.',
  widgetAmounts: 'Показывать суммы',
  widgetAmountsHint: 'Тогда они будут видны без пароля.',
};
