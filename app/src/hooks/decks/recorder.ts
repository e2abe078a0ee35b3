import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { setAudioUse } from '../../services/audio-mode';
import { askForMicrophone, readMicrophoneAccess } from '../../services/microphone';
import { discardRecording } from '../../services/recording';

const LONGEST_MS = 60_000;

export interface Recorder {
  phase: 'idle' | 'busy' | 'recording';
  /** The finished recording. */
  uri: string | undefined;
  problem: 'denied' | 'failed' | undefined;
  start(): void;
  stop(): void;
}

/** Holds one recording, which is deleted when it is replaced or the component goes. */
export function useRecorder(): Recorder {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const [phase, setPhase] = useState<Recorder['phase']>('idle');
  const [uri, setUri] = useState<string>();
  const [problem, setProblem] = useState<Recorder['problem']>();
  const mounted = useRef(false);

  async function begin(): Promise<void> {
    setPhase('busy');
    setProblem(undefined);
    if ((await readMicrophoneAccess()) !== 'granted' && (await askForMicrophone()) !== 'granted') {
      setProblem('denied');
      return setPhase('idle');
    }
    setUri(undefined);
    await setAudioUse({ recording: true });
    // Giving the options again makes each recording a new file.
    await recorder.prepareToRecordAsync(RecordingPresets.HIGH_QUALITY);
    recorder.record();
    // A browser lets go of the microphone only when a recording stops.
    if (mounted.current) setPhase('recording');
    else await finish();
  }

  async function finish(): Promise<void> {
    setPhase('busy');
    await recorder.stop();
    await setAudioUse({ recording: false });
    setUri(recorder.uri ?? undefined);
    setPhase('idle');
  }

  function fail(): void {
    setProblem('failed');
    setPhase('idle');
    setAudioUse({ recording: false }).catch(() => undefined);
  }

  const stop = (): void => void finish().catch(fail);
  const stopByItself = useEffectEvent(stop);

  useEffect(() => {
    if (phase !== 'recording') return;
    const timer = setTimeout(() => stopByItself(), LONGEST_MS);
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && stopByItself());
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [phase]);

  useEffect(() => (uri ? () => discardRecording(uri) : undefined), [uri]);

  // A layout effect ends before the native recorder is released.
  useLayoutEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      if (!recorder.isRecording) return;
      const unfinished = recorder.uri;
      recorder
        .stop()
        .finally(() => unfinished && discardRecording(unfinished))
        .finally(() => setAudioUse({ recording: false }))
        .catch(() => undefined);
    };
  }, [recorder]);

  return { phase, uri, problem, start: () => void begin().catch(fail), stop };
}
