import { createAction } from '@reduxjs/toolkit';

export const loadStarted = createAction('records/loadStarted');
export const loadFailed = createAction('records/loadFailed');
export const recordsStored = createAction('records/stored');

export const createDefaultRecords = installId => ({
  ledgers: {},
  settings: {
    installId,
    hasOnboarded: false,
    plan: 'free',
    proExpiresAt: null,
    notifyPerks: true,
    notifyEarlyClose: true,
    notifyOnProperty: false,
    notifyRenewal: true,
    hasAskedForNotifications: false,
    celebratedPassIds: [],
    lastBackupAt: null,
  },
  deliveryLog: {
    earlyCloseAlertTimes: {},
    lastVisitReminderDate: null,
    registeredResortIds: [],
    registeredAt: null,
  },
});

// `status` is 'loading', 'ready', 'unreadable' or 'newer'.
const initialState = { status: 'loading', data: createDefaultRecords(null) };

// A plain reducer, because Immer would traverse and freeze every entry at launch.
export const recordsReducer = (state = initialState, action) => {
  switch (action.type) {
    case loadStarted.type:
      return { ...state, status: 'loading' };
    case loadFailed.type:
      return { ...state, status: action.payload };
    case recordsStored.type:
      return { status: 'ready', data: action.payload };
    default:
      return state;
  }
};
