import { clearInitialURL } from 'expo-linking';

/** Makes the next sign-in open at Discover. */
export function forgetOpenScreen(): void {
  clearInitialURL();
}
