import { Listeners } from '../lib/listeners';
import type { VoiceTransport } from '../lib/rooms/transport';

/** A `VoiceTransport` without audio. After each join it plays its script of who is talking. */
export class ScriptedVoice implements VoiceTransport {
  joined = false;
  joins = 0;
  muted = true;
  /** Set these to make joining, or opening the microphone, fail. */
  unreachable = false;
  microphoneBusy = false;

  private readonly speaking = new Listeners<[string[]]>();
  private readonly losses = new Listeners();
  private timers: ReturnType<typeof setTimeout>[] = [];

  readonly onSpeaking = this.speaking.add;
  readonly onLost = this.losses.add;

  constructor(private readonly script: { afterMs: number; userIds: string[] }[] = []) {}

  async join() {
    this.leave();
    if (this.unreachable) throw new Error('The audio did not connect');
    this.joined = true;
    this.joins++;
    this.timers = this.script.map(({ afterMs, userIds }) =>
      setTimeout(() => this.speaking.emit(userIds), afterMs),
    );
  }

  leave() {
    this.timers.forEach(clearTimeout);
    this.joined = false;
    this.muted = true;
  }

  async setMuted(muted: boolean) {
    if (!muted && this.microphoneBusy) throw new Error('The microphone is in use');
    this.muted = muted || !this.joined;
  }

  drop() {
    this.losses.emit();
  }
}
