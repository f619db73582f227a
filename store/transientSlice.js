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
    monthParkDays: {},
    notificationPermission: null,
    locationPermission: null,
    pendingLink: null,
    pickedFile: null,
    celebratingPassIds: [],
  },
  reducers: {
    clockTicked: createSetter('now'),
    refreshStatusChanged: createSetter('refreshStatus'),
    monthParkDaysReceived: createSetter('monthParkDays'),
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
  locationPermissionRead,
  monthParkDaysReceived,
  notificationPermissionRead,
  pendingLinkChanged,
  pickedFileChanged,
  refreshStatusChanged,
} = transientSlice.actions;
