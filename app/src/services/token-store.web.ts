// A browser keeps each server's storage apart.
const KEY = 'token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);
export const saveToken = async (_serverUrl: string, token: string): Promise<void> =>
  localStorage.setItem(KEY, token);
export const forgetToken = async (): Promise<void> => localStorage.removeItem(KEY);
