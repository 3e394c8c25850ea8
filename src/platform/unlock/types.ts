/** `no-screen-lock`: the device has neither a PIN nor biometrics. */
export type UnlockOutcome = 'unlocked' | 'refused' | 'no-screen-lock';

export interface Unlock {
  /** False on a computer, where nothing can ask. */
  supported: boolean;
  /** Asks for biometrics or the device's PIN. Never rejects. */
  prompt(message: string): Promise<UnlockOutcome>;
}
