export function watchOtherTabs(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => listener(key ?? '');
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}
