import { z } from 'zod';
import type { SqlExecutor } from '@/services/storage';

/** Lower ports need root privileges. */
export const MIN_REMOTE_PORT = 1024;
export const MAX_REMOTE_PORT = 65_535;

/** Parses typed or stored text. */
export const remotePortSchema = z
  .string()
  .transform(Number)
  .pipe(z.int().min(MIN_REMOTE_PORT).max(MAX_REMOTE_PORT));

/** A missing or damaged row gives the default. */
const settingsSchema = z.object({
  /** `system` follows the phone's region. */
  decimalSeparator: z.enum(['system', '.', ',']).catch('system'),
  remotePort: remotePortSchema.catch(8080),
  keepScreenOn: z.stringbool().catch(true),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  haptics: z.stringbool().catch(true),
});

export type StoredSettings = z.output<typeof settingsSchema>;

export async function readSettings(database: SqlExecutor): Promise<StoredSettings> {
  const rows = await database.execute('SELECT key, value FROM settings');
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export async function writeSetting<Key extends keyof StoredSettings>(
  database: SqlExecutor,
  key: Key,
  value: StoredSettings[Key],
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    String(value),
  ]);
}
