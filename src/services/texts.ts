// The app's texts in the device's language, and errors put into words.
import { I18n, useMakePlural as pluralizerFrom } from 'i18n-js';
import { de, en, ru } from 'make-plural';
import { Refusal, type Problem } from '../ledger/refusal';
import { translations } from '../locales';
import type { TextKey, TextParams } from '../locales/keys';
import { language, showNumber } from './locale';

const PLURAL_RULES = { de, en, ru };

const i18n = new I18n(translations, { locale: language });

i18n.pluralization.register(language, pluralizerFrom({ pluralizer: PLURAL_RULES[language] }));

// In one pass, so that a name which holds `%{…}` or `$&` stays text. Numbers get the device's grouping.
i18n.interpolate = (_, message, params) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) =>
    typeof params[name] === 'number' ? showNumber(params[name]) : String(params[name]),
  );

export function t(key: TextKey, params?: TextParams): string {
  return i18n.t(key, params);
}

export function problemText({ text, params, place }: Problem): string {
  const problem = t(text, params);
  return place ? t('problems.atPlace', { place, problem }) : problem;
}

export function errorText(error: unknown): string {
  if (error instanceof Refusal) return error.problems.map(problemText).join('\n');
  return t('problems.unexpected', { reason: error instanceof Error ? error.message || error.name : String(error) });
}
