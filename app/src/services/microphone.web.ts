import type { MicrophoneAccess } from '@sle/core';
import { requestRecordingPermissionsAsync } from 'expo-audio';

/** Asks the browser itself, because expo-audio's check shows the prompt when the answer is still open. */
export async function readMicrophoneAccess(): Promise<MicrophoneAccess> {
  // Firefox before 132 does not know this name.
  const status = await navigator.permissions.query({ name: 'microphone' }).catch(() => undefined);
  return !status || status.state === 'prompt' ? 'undetermined' : status.state;
}

export async function askForMicrophone(): Promise<'granted' | 'denied'> {
  return (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** A page cannot open the browser's settings. */
export const openMicrophoneSettings: (() => Promise<void>) | undefined = undefined;
