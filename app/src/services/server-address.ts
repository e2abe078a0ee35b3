export async function readServerUrl(): Promise<string> {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? '';
}
