import { setAudioModeAsync } from 'expo-audio';
import { NativeModules } from 'react-native';
import type * as NativeWebRtc from 'react-native-webrtc';
import type { WebRtc } from '../lib/rooms/webrtc-transport';

// Importing it throws where its native module is missing, so it is loaded only once that is known.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const native = (): typeof NativeWebRtc => require('react-native-webrtc');

/** WebRTC sets a phone up for a call at the ear. This is a room, so it goes to the loudspeaker. */
function routeToLoudspeaker(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, shouldRouteThroughEarpiece: false });
}

// The library's classes follow the standard API but have types of their own.
const phoneWebRtc: WebRtc = {
  connect: ({ iceServers, bundlePolicy }) =>
    new (native().RTCPeerConnection)({ iceServers, bundlePolicy }) as unknown as RTCPeerConnection,
  async capture() {
    await routeToLoudspeaker(true);
    return (await native().mediaDevices.getUserMedia({ audio: true })) as unknown as MediaStream;
  },
  // Received audio plays by itself.
  play() {
    void routeToLoudspeaker(true);
    return () => void routeToLoudspeaker(false);
  },
  release: (microphone) => (microphone as unknown as NativeWebRtc.MediaStream).release(),
};

/** Undefined in a build without the native module, such as Expo Go. */
export const webRtc: WebRtc | undefined = NativeModules.WebRTCModule ? phoneWebRtc : undefined;
