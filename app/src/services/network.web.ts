export function watchNetwork(listener: (online: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const names = ['online', 'offline'];
  for (const name of names) addEventListener(name, report);
  report();
  return () => names.forEach((name) => removeEventListener(name, report));
}
