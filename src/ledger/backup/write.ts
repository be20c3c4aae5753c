// Writes a backup or sync file.
import { mapInSlices, type Pace } from '../pace';
import { TABLE_NAMES, type Stamp, type Tables } from '../records';
import { currenciesForFile } from './currencyFields';
import type { Preferences } from './shapes';

export const SCHEMA_VERSION = 1;

export interface Backup {
  readonly exportedAt: Stamp;
  readonly tables: Tables;
  readonly preferences: Preferences;
}

/** JSON with one record a line. */
export async function writeBackup({ exportedAt, tables, preferences }: Backup, pace: Pace): Promise<string> {
  const parts: string[] = [];
  for (const name of TABLE_NAMES) {
    const records = name === 'currencies' ? currenciesForFile(tables) : tables[name];
    const lines = await mapInSlices<object, string>(records, pace, (record) => JSON.stringify(record));
    parts.push(`"${name}":[\n${lines.join(',\n')}\n]`);
  }
  const { theme, widgetAccountIds } = preferences;
  parts.push(`"settings":${JSON.stringify({ theme, widgetAccountIds })}`);
  return `{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}","tables":{\n${parts.join(',\n')}\n}}\n`;
}
