import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { draftsSlice } from './slices/draftsSlice';
import { outboxSlice } from './slices/outboxSlice';
import { sessionSlice } from './slices/sessionSlice';

/** Only what belongs to this device. The server's records are in React Query. */
export const store = configureStore({
  reducer: combineSlices(sessionSlice, outboxSlice, draftsSlice),
  devTools: false,
});

export type DeviceState = ReturnType<typeof store.getState>;
