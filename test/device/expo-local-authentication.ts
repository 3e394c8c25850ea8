export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/** `answer` is `success`, one of the library's error codes, or `throws`. */
export const screenLock = { level: SecurityLevel.SECRET, answer: 'success', prompts: 0 };

export const getEnrolledLevelAsync = async () => screenLock.level;

export async function authenticateAsync() {
  screenLock.prompts++;
  if (screenLock.answer === 'throws') throw new Error('The current activity is no longer available');
  return screenLock.answer === 'success' ? { success: true } : { success: false, error: screenLock.answer };
}

beforeEach(() => Object.assign(screenLock, { level: SecurityLevel.SECRET, answer: 'success', prompts: 0 }));
