import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_STATUS } from '../sync/syncStatus.js';

const slice = createSlice({
  name: 'sync',
  initialState: INITIAL_STATUS,
  reducers: { statusChanged: (_, { payload }) => payload },
});

export const { statusChanged } = slice.actions;
export const statusReducer = slice.reducer;
