import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Repository } from '../ports';
import type { SqlDriver } from './driver';
import { createSqliteRepository } from './repository';

export function createDeviceRepository(): Repository {
  return createSqliteRepository(openDatabase, AsyncStorage);
}

async function openDatabase(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('materials.db');
  // The browser has no shared memory, and without that SQLite offers WAL only to a file's sole user.
  if (Platform.OS === 'web') await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}
