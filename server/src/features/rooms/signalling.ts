import { events, noSuchRoom, type Problem } from '@sle/core';
import type { Context } from '../../platform/context';
import { problemFor } from '../../platform/failures';
import { createLimiter } from '../../platform/limiter';
import { audioUnavailable, type Forwarder } from './audio/forwarder';
import { cleanOffer } from './audio/sdp';
import { PendingAnswers } from './audio/pending-answers';
import { readRoom } from './changes';
import type { LocalRooms } from './local-rooms';

interface Offer {
  roomId: string;
  peerId: string;
  sdp: string;
}

declare module '../../platform/bus' {
  interface Topics {
    'voice:offer': Offer & { requestId: string; nodeId: string };
    'voice:answer': { requestId: string; outcome: string | Problem };
    'voice:speaking': { roomId: string; userIds: string[] };
  }
}

const ANSWER_TIMEOUT_MS = 8000;

/**
 * Takes a member's offer, from whichever node holds their socket, to the node that carries the room's
 * audio. The answer holds that node's address, so the audio itself goes straight there.
 */
export function serveSignalling(context: Context, local: LocalRooms, forwarder: Forwarder): void {
  const { bus, db, log, redis, sockets } = context;
  const pending = new PendingAnswers(ANSWER_TIMEOUT_MS);
  const limit = createLimiter(redis, {
    name: 'voice offers',
    count: 60,
    seconds: 60,
    message: 'The audio was connected too often in a short time',
  });

  /** Gives the node that carries the room's audio. */
  async function admit({ roomId, peerId }: Omit<Offer, 'sdp'>): Promise<{ nodeId: string }> {
    const room = await readRoom(db, roomId);
    if (!room?.members.some(({ socketId }) => socketId === peerId)) throw noSuchRoom();
    local.adopt(room);
    return room;
  }

  async function answerForOtherNode(offer: Offer): Promise<string> {
    if (!local.isHere(await admit(offer))) throw audioUnavailable();
    return forwarder.connect(offer.roomId, offer.peerId, offer.sdp);
  }

  sockets.serve(events.rooms.offer, async ({ roomId, sdp }, { caller, socket }) => {
    const { nodeId } = await admit({ roomId, peerId: socket.id });
    const offer = { roomId, peerId: socket.id, sdp: cleanOffer(sdp) };
    await limit(caller.userId);
    const answer = local.isHere({ nodeId })
      ? forwarder.connect(roomId, offer.peerId, offer.sdp)
      : pending.ask((requestId) => bus.publishToOthers('voice:offer', { ...offer, requestId, nodeId }));
    return { sdp: await answer };
  });

  bus.subscribe('voice:offer', async ({ requestId, ...offer }) => {
    if (!local.isHere(offer)) return;
    const outcome = await answerForOtherNode(offer).catch((error: unknown) => problemFor(error, log));
    bus.publishToOthers('voice:answer', { requestId, outcome });
  });
  bus.subscribe('voice:answer', ({ requestId, outcome }) => pending.settle(requestId, outcome));

  forwarder.on('speaking', (roomId, userIds) => void bus.publish('voice:speaking', { roomId, userIds }));
  bus.subscribe('voice:speaking', ({ roomId, userIds }) => local.showSpeaking(roomId, userIds));
}
