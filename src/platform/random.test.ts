import { getRandomValues } from 'expo-crypto';
import { randomBytes } from './random';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((array) => array.fill(7)) }));

test("random bytes are the system's cryptographic ones, unchanged", () => {
  expect(randomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
  expect(getRandomValues).toHaveBeenCalledTimes(1);
});
