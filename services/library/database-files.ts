import { openDatabaseAsync } from 'expo-sqlite';

export type DatabaseFiles = { open(name: string): Promise<unknown> };

export const databaseFiles: DatabaseFiles = { open: (name) => openDatabaseAsync(name) };
