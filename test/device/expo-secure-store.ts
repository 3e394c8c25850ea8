export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'when-unlocked-this-device-only';

/** `items` maps each key to its value and the options that it was written with. */
export const secureStore = { items: new Map(), failing: false };

function reach(key) {
  if (secureStore.failing) throw new Error('The keystore is not available');
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return secureStore.items;
}

export const getItemAsync = async (key) => reach(key).get(key)?.value ?? null;
export const setItemAsync = async (key, value, options) => void reach(key).set(key, { value, options });
export const deleteItemAsync = async (key) => void reach(key).delete(key);

beforeEach(() => Object.assign(secureStore, { items: new Map(), failing: false }));
