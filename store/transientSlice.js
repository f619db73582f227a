import { createSlice } from '@reduxjs/toolkit';

const createSetter =
  key =>
  (state, { payload }) => {
    state[key] = payload;
  };

/** State that is never stored. */
export const transientSlice = createSlice({
  name: 'transient',
  initialState: {
    now: 0,
    // 'idle' until the first refresh starts, then 'pending', 'succeeded' or 'failed'.
    refreshStatus: 'idle',
    utcOffset: null,
    // The offset at which this process last scheduled every notification.
    armedUtcOffset: null,
    proOffer: null,
    hasDeviceBackup: false,
    notificationPermission: null,
    locationPermission: null,
    pendingLink: null,
    pickedFile: null,
    celebratingPassIds: [],
  },
  reducers: {
    clockTicked: createSetter('now'),
    refreshStatusChanged: createSetter('refreshStatus'),
    utcOffsetRead: createSetter('utcOffset'),
    notificationsArmed: createSetter('armedUtcOffset'),
    proOfferReceived: createSetter('proOffer'),
    deviceBackupFound: createSetter('hasDeviceBackup'),
    notificationPermissionRead: createSetter('notificationPermission'),
    locationPermissionRead: createSetter('locationPermission'),
    pendingLinkChanged: createSetter('pendingLink'),
    pickedFileChanged: createSetter('pickedFile'),
    celebrationChanged: createSetter('celebratingPassIds'),
  },
});

export const {
  celebrationChanged,
  clockTicked,
  deviceBackupFound,
  locationPermissionRead,
  notificationPermissionRead,
  notificationsArmed,
  pendingLinkChanged,
  pickedFileChanged,
  proOfferReceived,
  refreshStatusChanged,
  utcOffsetRead,
} = transientSlice.actions;
