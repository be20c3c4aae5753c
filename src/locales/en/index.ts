import { accounts } from './accounts';
import { categories } from './categories';
import { common } from './common';
import { currencies } from './currencies';
import { editor } from './editor';
import { icons } from './icons';
import { operations } from './operations';
import { problems } from './problems';
import { restore } from './restore';
import { start } from './start';

export const en = { accounts, categories, common, currencies, editor, icons, operations, problems, restore, start };
