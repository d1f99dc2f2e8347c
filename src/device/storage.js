import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { withinKeyLimit } from '../utilities/keyLimit.js';

/** Opens a named key-value store in SQLite. */
export const openStorage = name => withinKeyLimit(createAsyncStorage(name));
