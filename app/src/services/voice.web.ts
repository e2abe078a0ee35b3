import type { WebRtc } from '../lib/rooms/webrtc-transport';

function play(peer: RTCPeerConnection): () => void {
  // An element plays only one track of a stream.
  const players = peer.getTransceivers().flatMap(({ direction, receiver }) => {
    if (direction !== 'recvonly') return [];
    return Object.assign(new Audio(), { srcObject: new MediaStream([receiver.track]) });
  });
  const start = (): void => players.forEach((player) => void player.play().catch(() => undefined));
  start();
  // A page that was opened by a link may play nothing until it is touched.
  document.addEventListener('click', start, { capture: true, once: true });
  return () => {
    document.removeEventListener('click', start, { capture: true });
    for (const player of players) Object.assign(player, { srcObject: null });
  };
}

const browserWebRtc: WebRtc = {
  connect: (configuration) => new RTCPeerConnection(configuration),
  capture: () => navigator.mediaDevices.getUserMedia({ audio: true }),
  play,
  release: (microphone) => microphone.getTracks().forEach((track) => track.stop()),
};

/** Undefined in a browser that has WebRTC switched off. */
export const webRtc: WebRtc | undefined =
  typeof RTCPeerConnection === 'undefined' ? undefined : browserWebRtc;
