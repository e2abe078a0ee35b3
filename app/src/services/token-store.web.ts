const KEY = 'token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);
export const saveToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);
export const forgetToken = async (): Promise<void> => localStorage.removeItem(KEY);
