import { createSlice } from '@reduxjs/toolkit';

export const parkDaysSlice = createSlice({
  name: 'parkDays',
  initialState: {
    index: {},
    year: null,
    yearEtag: null,
    fetchedAt: null,
    yearCheckedAt: null,
    // Kept in this slice so that a 304 does not rewrite the stored catalog.
    catalogCheckedAt: null,
    hasServerData: false,
  },
  reducers: {
    parkDataReceived: (state, { payload }) => ({
      ...state,
      ...payload,
      hasServerData: true,
    }),
    // A push is newer than the cache. The next refresh confirms or withdraws it.
    earlyClosePushed: (state, { payload: { parkId, date, close } }) => {
      const parkDay = state.index[date]?.[parkId];
      if (parkDay && !parkDay.closed) {
        Object.assign(parkDay, { close, earlyClose: true });
        state.hasServerData = true;
      }
    },
  },
});

export const { earlyClosePushed, parkDataReceived } = parkDaysSlice.actions;
