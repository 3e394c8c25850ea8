/** For Expo, the checks and Jest. */
export const toolEnvironment = {
  ...process.env,
  // Keeps Expo from contacting its servers or asking questions.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
  // Compilers make much short-lived garbage, and collect it less often when it has more room.
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
};
