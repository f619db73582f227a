import { createAction } from '@reduxjs/toolkit';
import { createDefaultRecords } from '../services/records/defaultRecords';

export const loadStarted = createAction('records/loadStarted');
export const loadFailed = createAction('records/loadFailed');
export const recordsLoaded = createAction('records/loaded');
export const recordsStored = createAction('records/stored');

const initialState = {
  // 'loading', 'ready', 'unreadable' or 'newer'
  status: 'loading',
  data: createDefaultRecords(null),
  // False while storage still holds the form that `data` was migrated from.
  isStored: true,
};

// A plain reducer, because Immer would traverse and freeze every record at launch.
export const recordsReducer = (state = initialState, { type, payload }) => {
  switch (type) {
    case loadStarted.type:
      return { ...state, status: 'loading' };
    case loadFailed.type:
      return { ...state, status: payload };
    case recordsLoaded.type:
      return {
        status: 'ready',
        data: payload.records,
        isStored: payload.isStored,
      };
    case recordsStored.type:
      return { status: 'ready', data: payload, isStored: true };
    default:
      return state;
  }
};
