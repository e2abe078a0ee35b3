import { roomLimits } from '@sle/core';
import { RTCPeerConnection, RtpHeader, useAudioLevelIndication, useOPUS } from 'werift';

const LOOPBACK = '127.0.0.1';
// The size of 20 ms of speech in Opus at 32 kbit/s.
const PAYLOAD_BYTES = 80;

/**
 * A device's side of a room's audio, on loopback only. It sends whatever it is told to, whether or not
 * it may speak. A packet holds its sender's label and the time, which `onPacket` gets back.
 */
export async function connectVoice(
  exchange: (offer: string) => Promise<string>,
  onPacket: (label: number, delayMs: number) => void = () => {},
) {
  const peer = new RTCPeerConnection({
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [LOOPBACK],
    iceInterfaceAddresses: { udp4: LOOPBACK },
    bundlePolicy: 'max-bundle',
    codecs: { audio: [useOPUS()], video: [] },
    headerExtensions: { audio: [useAudioLevelIndication()], video: [] },
  });
  const uplink = peer.addTransceiver('audio', { direction: 'sendonly' });
  for (let place = 0; place < roomLimits.maxSpeakers; place++) {
    peer.addTransceiver('audio', { direction: 'recvonly' });
  }
  // A device cannot be `iceLite`, and werift falls back on Google's STUN server unless this is cleared.
  for (const { connection } of peer.iceTransports) connection.stunServer = undefined;

  const counts = new Map<number, number>();
  const transport = uplink.dtlsTransport;
  // Spares werift's own handling of each packet, since one process may be 50 devices.
  transport.onRtp.allUnsubscribe();
  transport.onRtp.subscribe(({ payload }) => {
    counts.set(payload[0], (counts.get(payload[0]) ?? 0) + 1);
    onPacket(payload[0], performance.now() - payload.readDoubleBE(1));
  });
  const offer = await peer.createOffer();
  await peer.setLocalDescription(offer);
  const answer = await exchange(offer.sdp).catch(async (error) => {
    await peer.close();
    throw error;
  });
  await peer.setRemoteDescription({ type: 'answer', sdp: answer });
  await peer.connectionStateChange.watch((state) => state === 'connected', 30_000);

  let sent = 0;
  let timer;
  function sendPacket(label: number) {
    const payload = Buffer.alloc(PAYLOAD_BYTES, label);
    payload.writeDoubleBE(performance.now(), 1);
    const header = new RtpHeader({
      ssrc: uplink.sender.ssrc,
      payloadType: uplink.codecs[0].payloadType,
      sequenceNumber: ++sent & 0xffff,
      timestamp: sent * 960,
      extensions: [{ id: uplink.headerExtensions[0].id, payload: Buffer.of(20) }],
    });
    void transport.sendRtp(payload, header);
  }

  return {
    answer,
    sent: () => sent,
    heard: (label: number) => counts.get(label) ?? 0,
    /** Sends 50 packets a second, making up for a late timer as a sound card would. */
    talk(label: number) {
      const start = performance.now() - sent * 20;
      timer = setInterval(() => {
        while (start + sent * 20 <= performance.now()) sendPacket(label);
      }, 20);
    },
    pause: () => clearInterval(timer),
    close() {
      clearInterval(timer);
      return peer.close();
    },
  };
}

/** Sends the offer through a member's socket, as made by `roomSocket`. */
export const through = (member) => async (offer: string) => {
  const { sdp, error } = await member.send('offer', { sdp: offer });
  if (error) throw new Error(error.message);
  return sdp;
};
