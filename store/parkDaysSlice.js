import { createSlice } from '@reduxjs/toolkit';

export const parkDaysSlice = createSlice({
  name: 'parkDays',
  initialState: {
    index: {},
    fetchedAt: null,
    catalogCheckedAt: null,
    hasServerData: false,
  },
  reducers: {
    // Kept in this slice so that a 304 does not rewrite the stored catalog.
    catalogChecked: (state, { payload }) => ({
      ...state,
      catalogCheckedAt: payload,
      hasServerData: true,
    }),
    parkDaysReceived: (state, { payload }) => ({
      ...state,
      ...payload,
      hasServerData: true,
    }),
  },
});

export const { catalogChecked, parkDaysReceived } = parkDaysSlice.actions;
