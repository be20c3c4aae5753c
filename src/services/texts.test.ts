const GERMANY = { languageTag: 'de-DE', languageCode: 'de', decimalSeparator: ',', digitGroupingSeparator: '.' };
const RUSSIA = { languageTag: 'ru-RU', languageCode: 'ru', decimalSeparator: ',', digitGroupingSeparator: '\u00a0' };
const BRAZIL = { languageTag: 'pt-BR', languageCode: 'pt', decimalSeparator: ',', digitGroupingSeparator: '.' };
const JAPAN = { languageTag: 'ja-JP', languageCode: 'ja', decimalSeparator: '.', digitGroupingSeparator: ',' };
const USA = { languageTag: 'en-US', languageCode: 'en', decimalSeparator: '.', digitGroupingSeparator: ',' };

function deviceWith(...locales) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => locales }));
  return { ...jest.requireActual('./texts'), ...jest.requireActual('./locale') };
}

test.each([
  ['German', [GERMANY, USA], 'Speichern', '15. März 2027', '2.480,75'],
  ['Russian', [RUSSIA], 'Сохранить', '15 мар. 2027 г.', '2\u00a0480,75'],
  ['Japanese, then German', [JAPAN, GERMANY], 'Speichern', '15. März 2027', '2,480.75'],
  ['Portuguese, then English', [BRAZIL, USA], 'Save', 'Mar 15, 2027', '2.480,75'],
  ['Portuguese alone', [BRAZIL], 'Save', '15 Mar 2027', '2.480,75'],
])('on a device set to %s, dates follow the texts and numbers the device', (_, locales, save, day, number) => {
  const { t, showDay, showNumber } = deviceWith(...locales);
  expect(t('common.save')).toBe(save);
  expect(showDay('2027-03-15').replace(/\s/g, ' ')).toBe(day);
  expect(showNumber('2480.75')).toBe(number);
});

test.each([
  [0, '0 операций', RUSSIA],
  [1, '1 операция', RUSSIA],
  [2, '2 операции', RUSSIA],
  [5, '5 операций', RUSSIA],
  [11, '11 операций', RUSSIA],
  [21, '21 операция', RUSSIA],
  [112, '112 операций', RUSSIA],
  [1024, '1\u00a0024 операции', RUSSIA],
  [0, '0 Buchungen', GERMANY],
  [1, '1 Buchung', GERMANY],
  [21, '21 Buchungen', GERMANY],
])('%i is counted as %s', (count, text, locale) => {
  expect(deviceWith(locale).t('operations.count', { count })).toBe(text);
});
