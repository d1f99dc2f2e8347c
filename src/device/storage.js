import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Opens a named key-value store: SQLite on a phone, IndexedDB in a browser. */
export const openStorage = name => createAsyncStorage(name);
