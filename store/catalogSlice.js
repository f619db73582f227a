import { createSlice } from '@reduxjs/toolkit';
import { indexCatalog } from '../services/catalog/catalogService';

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: { index: indexCatalog({}), etag: null, hasServerData: false },
  reducers: {
    catalogReceived: (_state, { payload }) => ({
      ...payload,
      hasServerData: true,
    }),
  },
});

export const { catalogReceived } = catalogSlice.actions;
