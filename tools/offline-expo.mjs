/** Keeps Expo from contacting its servers or asking questions. */
export const offlineExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
