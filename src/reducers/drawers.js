import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'drawers',
  initialState: [],
  reducers: {
    drawersLoaded: (chosenIds, { payload: storedIds }) => [
      ...new Set([...chosenIds, ...storedIds]),
    ],
    drawerChosen: (chosenIds, { payload: id }) => [...new Set([id, ...chosenIds])],
  },
});

/** The ids of the drawers that were chosen on this phone, the latest first. */
export const drawersReducer = slice.reducer;

export const { drawerChosen, drawersLoaded } = slice.actions;
