import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const NOTIFICATION_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

/** Belongs to the device, so a change of account keeps it. */
type NotificationsState = {
  permission: (typeof NOTIFICATION_PERMISSIONS)[number];
  /** The push token that the server may hold. */
  registeredToken: string | null;
};

export const DEFAULT_NOTIFICATIONS: NotificationsState = {
  permission: 'undetermined',
  registeredToken: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: DEFAULT_NOTIFICATIONS,
  reducers: {
    permissionAnswered: (state, { payload: isGranted }: PayloadAction<boolean>) => {
      state.permission = isGranted ? 'granted' : 'denied';
    },
    /** Android reports a revoked permission like one never requested, so the last state decides. */
    permissionChecked: (state, { payload: isGranted }: PayloadAction<boolean>) => {
      if (isGranted) state.permission = 'granted';
      else if (state.permission === 'granted') state.permission = 'denied';
    },
    registeredTokenChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.registeredToken = payload;
    },
  },
});

export const { permissionAnswered, permissionChecked, registeredTokenChanged } =
  notificationsSlice.actions;
