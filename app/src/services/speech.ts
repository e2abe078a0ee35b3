import { primaryLanguage } from '@sle/core';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { voiceFor } from '../lib/expressions/voices';
import { setAudioUse } from './audio-mode';

const VOICES_WAIT_MS = 500;

let latestUtterance = 0;

/** Undefined where a browser lists none, in which case it never answers but may speak all the same. */
function installedVoices(): Promise<Speech.Voice[] | undefined> {
  const listed = Speech.getAvailableVoicesAsync();
  if (Platform.OS !== 'web') return listed;
  return Promise.race([listed, new Promise<undefined>((resolve) => setTimeout(resolve, VOICES_WAIT_MS))]);
}

/** Without the check, a device would read the text out in its default language. */
async function optionsFor(language: string): Promise<Speech.SpeechOptions> {
  const voices = await installedVoices();
  if (!voices) return { language };
  const voice = voiceFor(voices, language);
  if (!voice) throw new Error(`This device has no voice for ${language}`);
  const isSameCode = primaryLanguage(voice.language) === primaryLanguage(language);
  const hasRegion = language !== primaryLanguage(language);
  // A plain language gets the user's preferred voice. Android takes a region only through a named voice.
  if (isSameCode && !hasRegion) return { language };
  return Platform.OS === 'android' ? { language, voice: voice.identifier } : { language: voice.language };
}

/** Speaks with the device's voice, in place of whatever is being spoken. Rejects if it has none for the language. */
export async function speak(text: string, language: string): Promise<void> {
  const options = await optionsFor(language);
  await setAudioUse({ recording: false });
  const utterance = ++latestUtterance;
  await Speech.stop();
  await new Promise<void>((resolve, reject) => {
    Speech.speak(text, {
      ...options,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      // A browser reports being cut short by the next one as an error, and expo-speech drops its cause.
      onError: (error) => (utterance === latestUtterance ? reject(error) : resolve()),
    });
  });
}
