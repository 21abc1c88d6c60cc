import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/db/connection';

export type DatabaseFiles = {
  /** Creates the file if there is none. */
  open(name: string): Promise<Connection>;
  /** The file must exist, and be closed. */
  remove(name: string): Promise<void>;
};

export const databaseFiles: DatabaseFiles = {
  async open(name) {
    const sqlite = await openDatabaseAsync(name);
    return {
      execute: (sql) => sqlite.execAsync(sql),
      query: (sql, values) => sqlite.getAllAsync(sql, values),
      close: () => sqlite.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
