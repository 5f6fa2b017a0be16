import { createAction, createSlice } from '@reduxjs/toolkit';

/** The app is back in the foreground or on a network, so nothing should wait to try again. */
export const woke = createAction('connection/woke');

/** Offline means that the server can't be reached, whatever the reason. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    connectionLost: () => ({ offline: true }),
    connectionFound: () => ({ offline: false }),
  },
  selectors: { selectOffline: connection => connection.offline },
});

export const { connectionLost, connectionFound } = connectionSlice.actions;
export const { selectOffline } = connectionSlice.selectors;
