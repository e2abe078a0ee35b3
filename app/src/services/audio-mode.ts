import { setAudioModeAsync } from 'expo-audio';

// The app has one audio session, and on iOS each call resets every option that it leaves out.
let inRoom = false;

/** Plays through the loudspeaker, also on a silenced iPhone. It never takes the microphone from a voice room. */
export function setAudioUse({ recording }: { recording: boolean }): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: recording || inRoom,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
  });
}

export function setInRoom(joined: boolean): Promise<void> {
  inRoom = joined;
  return setAudioUse({ recording: false });
}
