import { expect, test, vi } from 'vitest';
import { readToken } from './token-store';

const { getItemAsync } = vi.hoisted(() => ({ getItemAsync: vi.fn() }));
vi.mock('expo-secure-store', () => ({ getItemAsync, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));
vi.mock('./server-address', () => ({ standardServerUrl: '' }));

test('a token that the keystore cannot decrypt counts as none', async () => {
  getItemAsync.mockResolvedValueOnce('secret https://example.org');
  expect(await readToken('https://example.org')).toBe('secret');
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await readToken('https://example.org')).toBeNull();
});
