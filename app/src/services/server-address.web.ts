export async function readServerUrl(): Promise<string> {
  return location.origin;
}
