import { Refusal, roomLimits } from '@sle/core';

const STREAMS = 1 + roomLimits.maxSpeakers;

const linesOf = (sdp: string): string[] => sdp.split(/[\r\n]+/).filter(Boolean);
const textOf = (lines: string[]): string => `${lines.join('\r\n')}\r\n`;

/**
 * Checks an offer's shape and removes its candidates, which werift would look up by mDNS.
 * The forwarder needs none: it only ever answers to where a device's packets come from.
 */
export function cleanOffer(offer: string): string {
  const lines = linesOf(offer).filter((line) => !/^a=\S*candidate/i.test(line.trim()));
  const streams = lines.filter((line) => line.startsWith('m='));
  const isUsable =
    streams.length === STREAMS &&
    streams.every((line) => line.startsWith('m=audio ')) &&
    [/^a=group:BUNDLE /, /^a=ice-ufrag:/, /^a=fingerprint:/, /^a=rtpmap:\d+ opus\//i].every((needed) =>
      lines.some((line) => needed.test(line)),
    );
  if (!isUsable) throw new Refusal('invalid', `sdp: Offer ${STREAMS} bundled Opus audio streams`);
  return textOf(lines);
}

/** Names each of the node's addresses for the one port, and asks devices to send little during silence. */
export function finishAnswer(answer: string, addresses: string[], port: number): string {
  const candidates = addresses.map(
    (address, index) =>
      `a=candidate:${index + 1} 1 udp ${2_130_706_431 - 256 * index} ${address} ${port} typ host`,
  );
  return textOf(
    linesOf(answer).flatMap((line) => {
      if (line.startsWith('a=candidate:')) return candidates;
      if (line.startsWith('a=fmtp:')) return [];
      const payloadType = /^a=rtpmap:(\d+) opus/i.exec(line)?.[1];
      return payloadType ? [line, `a=fmtp:${payloadType} useinbandfec=1;usedtx=1`] : line;
    }),
  );
}
