import type { AudioNetwork } from './forwarder';
import type { FromWorker, ToWorker } from './messages';
import { Switchboard } from './switchboard';

const SPEAKING_EVERY_MS = 100;

const switchboard = new Switchboard(JSON.parse(process.argv[2] ?? '') as AudioNetwork);

const tell = (message: FromWorker): void => void process.send?.(message);
const tellFailure = (error: unknown, requestId?: string): void =>
  tell({ type: 'failure', requestId, message: String(error).slice(0, 200) });

process.on('message', (message: ToWorker) => {
  if (message.type === 'peers') return switchboard.setPeers(message.roomId, message.peers);
  const { requestId, roomId, peerId } = message;
  switchboard.connect(roomId, peerId, message.sdp).then(
    (sdp) => tell({ type: 'answer', requestId, sdp }),
    (error: unknown) => tellFailure(error, requestId),
  );
});
// werift leaves some failures of a single connection unhandled, which must not end every room.
process.on('unhandledRejection', (error) => tellFailure(error));
process.on('disconnect', () => process.exit());
if (!process.connected) process.exit();

setInterval(
  () => switchboard.reportSpeaking((roomId, userIds) => tell({ type: 'speaking', roomId, userIds })),
  SPEAKING_EVERY_MS,
);
