import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as ts from 'typescript';
import { translations } from '.';

/** Each text by its key. One that varies with a count stays an object of its forms. */
const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]: [string, object]) =>
    typeof text === 'string' || 'one' in text ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
const paramsOf = (text) => [...new Set(text.match(/%\{.*?\}/g))].sort().join();
const english = Object.fromEntries(flatten(translations.en));

describe.each(Object.keys(translations))('%s', (language) => {
  const texts = flatten(translations[language]);
  const plurals = texts.filter(([, text]) => typeof text !== 'string');
  const rules = new Intl.PluralRules(language);

  test('has every English key and no other', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(Object.keys(english).sort());
  });

  test('has every plural form of the language', () => {
    const forms = rules.resolvedOptions().pluralCategories.sort();
    expect(plurals).toHaveLength(Object.values(english).filter((text) => typeof text !== 'string').length);
    for (const [key, text] of plurals) expect([key, Object.keys(text).sort()]).toEqual([key, forms]);
  });

  test('has no empty text, and takes the parameters of the English one', () => {
    const wrong = texts.filter(([key, text]) => {
      if (typeof text === 'string') return !text.trim() || paramsOf(text) !== paramsOf(english[key]);
      // Where 21 takes the form of 1, that form cannot leave the number out.
      const modelOf = (form) => english[key][form === 'one' && rules.select(21) !== 'one' ? 'one' : 'other'];
      return Object.keys(text).some((form) => !text[form].trim() || paramsOf(text[form]) !== paramsOf(modelOf(form)));
    });
    expect(wrong).toEqual([]);
  });
});

test('the phone builds declare every language, each with its reasons for the iOS permissions', () => {
  const { plugins, locales } = JSON.parse(readFileSync('app.json', 'utf8')).expo;
  const options = Object.fromEntries(plugins.filter(Array.isArray));
  const languages = Object.keys(translations);
  expect(options['expo-localization'].supportedLocales).toEqual(languages);
  expect(locales.en.ios).toEqual({
    NSMicrophoneUsageDescription: options['expo-speech-recognition'].microphonePermission,
    NSSpeechRecognitionUsageDescription: options['expo-speech-recognition'].speechRecognitionPermission,
  });
  for (const language of languages) expect(Object.keys(locales[language].ios)).toEqual(Object.keys(locales.en.ios));
});

test('the code uses every English text', () => {
  const sources = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/^locales|\.test\.|testing|__mocks__/.test(path))
    .map((path) => join('src', path));
  const { options } = ts.parseJsonConfigFileContent(
    ts.readConfigFile('tsconfig.json', ts.sys.readFile).config,
    ts.sys,
    process.cwd(),
  );
  const program = ts.createProgram(sources, options);
  const checker = program.getTypeChecker();
  const used = new Set();
  const visit = (node) => {
    if (ts.isStringLiteralLike(node)) used.add(node.text);
    // The type of a key that is put together lists all that it can become.
    if (ts.isTemplateExpression(node) && node.head.text.split('.')[0] in translations.en) {
      const type = checker.getTypeAtLocation(node);
      for (const each of type.isUnion() ? type.types : [type]) if (each.isStringLiteral()) used.add(each.value);
    }
    ts.forEachChild(node, visit);
  };
  for (const path of sources) visit(program.getSourceFile(path));
  expect(Object.keys(english).filter((key) => !used.has(key))).toEqual([]);
});
