import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

// Browsers report an utterance that was cut short by the next one as an error.
const CUT_SHORT = ['interrupted', 'canceled'];

/** Speaks with the device's voice, in place of whatever is being spoken. Rejects if the device cannot. */
export async function speak(text: string, language: string): Promise<void> {
  // Without this, a silenced iPhone plays nothing.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  await Speech.stop();
  await new Promise<void>((resolve, reject) => {
    Speech.speak(text, {
      language,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: (error: Error & { error?: string }) =>
        CUT_SHORT.includes(error.error ?? '') ? resolve() : reject(error),
    });
  });
}
