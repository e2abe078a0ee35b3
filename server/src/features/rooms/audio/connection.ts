import { roomLimits } from '@sle/core';
import { RTCPeerConnection, RTP_EXTENSION_URI, RtpHeader, useAudioLevelIndication, useOPUS } from 'werift';
import type { RTCDtlsTransport, RtpPacket } from 'werift';
import { Downlink } from './downlink';
import type { AudioNetwork } from './forwarder';
import { finishAnswer } from './sdp';

/** The level is in decibels below full scale, so 127 is silence. */
type AudioListener = (packet: RtpPacket, level: number) => void;

const SILENCE = 127;

/** One device's WebRTC connection: a stream from it, and one to it for each place on the stage. */
export class Connection {
  private readonly peer: RTCPeerConnection;
  private downlinks: { ssrc: number; numbering: Downlink }[] = [];
  private payloadType = 0;
  private transport?: RTCDtlsTransport;

  constructor(private readonly network: AudioNetwork) {
    this.peer = new RTCPeerConnection({
      // Without `iceLite`, werift asks Google's STUN server even when it is given no servers.
      iceLite: true,
      iceServers: [],
      iceUseIpv4: false,
      iceUseIpv6: false,
      iceAdditionalHostAddresses: network.announced.slice(0, 1),
      iceInterfaceAddresses: { udp4: network.listenOn },
      icePortRange: network.ports,
      iceFilterStunResponse: (request) => this.isFromDevice(request.getAttributeValue('USERNAME')),
      bundlePolicy: 'max-bundle',
      codecs: { audio: [useOPUS()], video: [] },
      headerExtensions: { audio: [useAudioLevelIndication()], video: [] },
    });
  }

  /** Takes an offer that has been through `cleanOffer`. */
  async answer(offer: string, onAudio: AudioListener): Promise<{ sdp: string; port: number }> {
    const { peer } = this;
    const uplink = peer.addTransceiver('audio', { direction: 'recvonly' });
    this.downlinks = Array.from({ length: roomLimits.maxSpeakers }, () => ({
      ssrc: peer.addTransceiver('audio', { direction: 'sendonly' }).sender.ssrc,
      numbering: new Downlink(),
    }));
    await peer.setRemoteDescription({ type: 'offer', sdp: offer });
    await peer.setLocalDescription(await peer.createAnswer());
    const port = uplink.dtlsTransport.iceTransport.connection.localCandidates[0]?.port;
    if (!port || !peer.localDescription) throw new Error('No UDP port is free');

    this.payloadType = uplink.codecs[0]?.payloadType ?? 0;
    const levelId = uplink.headerExtensions.find(
      ({ uri }) => uri === RTP_EXTENSION_URI.audioLevelIndication,
    )?.id;
    uplink.dtlsTransport.onRtp.subscribe((packet) => {
      if (packet.header.payloadType !== this.payloadType) return;
      const level = packet.header.extensions.find(({ id }) => id === levelId)?.payload[0] ?? SILENCE;
      onAudio(packet, level & SILENCE);
    });
    this.transport = uplink.dtlsTransport;
    return { sdp: finishAnswer(peer.localDescription.sdp, this.network.announced, port), port };
  }

  /** Writes to the transport itself: werift's senders also keep a history and statistics that audio does not need. */
  send(place: number, source: object, { header, payload }: RtpPacket, nowMs: number): void {
    const downlink = this.downlinks[place];
    if (!downlink || this.transport?.state !== 'connected') return;
    const position = downlink.numbering.renumber(source, header, nowMs);
    if (!position) return;
    const { sequenceNumber, timestamp } = position;
    const { payloadType } = this;
    void this.transport.sendRtp(
      payload,
      new RtpHeader({ ssrc: downlink.ssrc, payloadType, marker: header.marker, sequenceNumber, timestamp }),
    );
  }

  close(): Promise<void> {
    this.transport = undefined;
    return this.peer.close();
  }

  /** werift would answer anyone, such as the device that had this port before. */
  private isFromDevice(username: unknown): boolean {
    const ice = this.peer.iceTransports[0]?.connection;
    return username === `${ice?.localUsername}:${ice?.remoteUsername}`;
  }
}
