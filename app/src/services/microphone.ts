import type { MicrophoneAccess } from '@sle/core';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';

/** Never shows a prompt. A refusal counts as `undetermined` while the system would still ask again. */
export async function readMicrophoneAccess(): Promise<MicrophoneAccess> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Shows the system's prompt, unless it has been answered for good. */
export async function askForMicrophone(): Promise<'granted' | 'denied'> {
  return (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Undefined where the app cannot open the settings, and has to say where they are. */
export const openMicrophoneSettings: (() => Promise<void>) | undefined = openSettings;
