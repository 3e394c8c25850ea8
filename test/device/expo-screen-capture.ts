/** Screenshots are blocked while any key is held. `blur` is the cover in iOS's app switcher. */
export const screenCapture = { keys: new Set(), blur: 0 };

export const preventScreenCaptureAsync = async (key) => void screenCapture.keys.add(key);
export const allowScreenCaptureAsync = async (key) => void screenCapture.keys.delete(key);
export const enableAppSwitcherProtectionAsync = async (blur) => void (screenCapture.blur = blur);
export const disableAppSwitcherProtectionAsync = async () => void (screenCapture.blur = 0);

beforeEach(() => Object.assign(screenCapture, { keys: new Set(), blur: 0 }));
