import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { workerFile } from '../../../paths';
import type { Log } from '../../../platform/log';
import { audioUnavailable } from './forwarder';
import type { AudioNetwork, AudioPeer, Forwarder, ForwarderEvents } from './forwarder';
import type { FromWorker, ToWorker } from './messages';
import { PendingAnswers } from './pending-answers';

const ANSWER_TIMEOUT_MS = 8000;

/** werift in a process of its own, started by the first offer, and again by the first after a crash. */
export class ChildForwarder extends EventEmitter<ForwarderEvents> implements Forwarder {
  private readonly rooms = new Map<string, AudioPeer[]>();
  private readonly pending = new PendingAnswers(ANSWER_TIMEOUT_MS);
  private child?: ChildProcess;
  private stopped = false;

  constructor(
    private readonly network: () => AudioNetwork,
    private readonly log: Log,
  ) {
    super();
  }

  setPeers(roomId: string, peers: AudioPeer[]): void {
    if (peers.length > 0) this.rooms.set(roomId, peers);
    else if (!this.rooms.delete(roomId)) return;
    this.send({ type: 'peers', roomId, peers });
  }

  async connect(roomId: string, peerId: string, sdp: string): Promise<string> {
    if (this.stopped) throw audioUnavailable();
    if (!this.child) this.start();
    return this.pending.ask((requestId) => this.send({ type: 'offer', requestId, roomId, peerId, sdp }));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    const { child } = this;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private start(): void {
    // It reads what strangers send, so it is given none of the server's secrets.
    const child = fork(workerFile('forwarder'), [JSON.stringify(this.network())], { env: {}, execArgv: [] });
    this.child = child;
    this.log.info({ forwarderPid: child.pid }, 'The voice forwarder has started');
    child.on('message', (message) => this.receive(message as FromWorker));
    child.on('error', (err) => this.log.warn({ err }, 'The voice forwarder cannot be reached'));
    child.once('close', (code, signal) => {
      this.child = undefined;
      this.pending.abandonAll();
      if (this.stopped) return;
      this.log.warn({ code, signal }, 'The voice forwarder has ended');
      for (const roomId of this.rooms.keys()) this.emit('lost', roomId);
    });
    for (const [roomId, peers] of this.rooms) this.send({ type: 'peers', roomId, peers });
  }

  private send(message: ToWorker): void {
    if (this.child?.connected) this.child.send(message);
  }

  private receive(message: FromWorker): void {
    if (message.type === 'speaking') return void this.emit('speaking', message.roomId, message.userIds);
    if (message.type === 'answer') return this.pending.settle(message.requestId, message.sdp);
    this.log.warn({ cause: message.message }, 'An audio connection failed');
    if (message.requestId) this.pending.settle(message.requestId, audioUnavailable().problem);
  }
}
