import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/account';
import { radius } from '../../lib/theme';

/** Covers its parent once it has loaded. `path` is a profile's `avatarUrl`. */
export function Photo({ path }: { path: string }): ReactElement {
  const { serverUrl, token } = useSession();
  // On the web, each new source object is fetched again.
  const source = useMemo(
    () => ({ uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } }),
    [serverUrl, path, token],
  );
  // Kept off the disk, where other people's photos would outlast a sign-out.
  return (
    <Image testID="photo" source={source} cachePolicy="memory" accessibilityLabel="" style={styles.photo} />
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.full },
});
