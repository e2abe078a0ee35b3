import { useAudioPlayer } from 'expo-audio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recorder } from '../../hooks/decks/recorder';
import { openMicrophoneSettings } from '../../services/microphone';
import { Banner, Button } from '../ui';

function PlayRecording({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const player = useAudioPlayer(uri);
  const play = (): void => void player.seekTo(0).then(() => player.play());
  return <Button variant="tinted" icon="play" label={t('decks.playMine')} onPress={play} />;
}

export function RecordControls({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation();
  const { phase, uri, problem, start, stop } = recorder;
  const settings =
    problem === 'denied' && openMicrophoneSettings
      ? { label: t('rooms.microphone.openSettings'), onPress: () => void openMicrophoneSettings?.() }
      : undefined;
  const recording = phase === 'recording';
  return (
    <>
      {uri !== undefined && <PlayRecording uri={uri} />}
      <Button
        variant={recording ? 'danger' : 'outline'}
        icon={recording ? 'stop' : 'mic'}
        label={t(recording ? 'decks.stop' : uri ? 'decks.recordAgain' : 'decks.record')}
        busy={phase === 'busy'}
        onPress={recording ? stop : start}
      />
      {problem && (
        <Banner tone="amber" icon="mic-off" message={t(`decks.microphone.${problem}`)} action={settings} />
      )}
    </>
  );
}
