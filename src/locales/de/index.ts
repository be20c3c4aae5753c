// The German texts. Made by a language model; no native speaker has reviewed them.
import type { German } from '../keys';
import { accounts } from './accounts';
import { backup } from './backup';
import { categories } from './categories';
import { common } from './common';
import { csv } from './csv';
import { currencies } from './currencies';
import { drive } from './drive';
import { editor } from './editor';
import { icons } from './icons';
import { lock } from './lock';
import { operations } from './operations';
import { problems } from './problems';
import { reports } from './reports';
import { restore } from './restore';
import { settings } from './settings';
import { start } from './start';
import { templates } from './templates';
import { utilities } from './utilities';
import { voice } from './voice';
import { widget } from './widget';

export const de: German = {
  accounts,
  backup,
  categories,
  common,
  csv,
  currencies,
  drive,
  editor,
  icons,
  lock,
  operations,
  problems,
  reports,
  restore,
  settings,
  start,
  templates,
  utilities,
  voice,
  widget,
};
