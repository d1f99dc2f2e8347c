import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_SESSION } from '../authentication/sessionState.js';

const slice = createSlice({
  name: 'session',
  initialState: INITIAL_SESSION,
  reducers: { sessionChanged: (_, { payload }) => payload },
});

export const { sessionChanged } = slice.actions;
export const sessionReducer = slice.reducer;
