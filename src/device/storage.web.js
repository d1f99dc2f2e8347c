import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Opens a named key-value store in IndexedDB. */
export const openStorage = name => createAsyncStorage(name);
