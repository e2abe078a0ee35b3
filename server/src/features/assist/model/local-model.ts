import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS, type TranslatorStatus } from '@sle/core';
import { workerFile } from '../../../paths';
import type { Context } from '../../../platform/context';
import { EngineError } from '../engines';
import type { AssistSettings } from '../settings';
import type { Jobs, Purpose } from './messages';
import { ModelProcess } from './process';

const DESCRIPTIONS = ['config.json', 'tokenizer.json', 'tokenizer_config.json'];

/** What transformers.js reads for each kind of model, with 8-bit weights. */
export const modelFiles: Record<Purpose, string[]> = {
  translation: [
    ...DESCRIPTIONS,
    'onnx/encoder_model_quantized.onnx',
    'onnx/decoder_model_merged_quantized.onnx',
  ],
  correction: [...DESCRIPTIONS, 'onnx/model_quantized.onnx'],
};

/** A model that would not load is not tried again sooner, since each try takes seconds of CPU. */
const RELOAD_AFTER_MS = MINUTE_MS;

type Download = NonNullable<TranslatorStatus['download']>;

function tenthsOf({ receivedBytes, totalBytes }: Download): number {
  return totalBytes ? Math.floor((10 * receivedBytes) / totalBytes) : -1;
}

/** A neural model in a child process, which starts when it is needed and again after it has ended. */
export class LocalModel<P extends Purpose> {
  private running: ModelProcess | undefined;
  private download: Download | undefined;
  private failedAt = -Infinity;
  private closed = false;

  constructor(
    private readonly context: Pick<Context, 'env' | 'clock' | 'log'>,
    private readonly settings: AssistSettings,
    private readonly purpose: P,
    readonly name: string,
    private readonly file = workerFile('model'),
  ) {}

  status(): TranslatorStatus {
    if (this.download) return { state: 'downloading', download: this.download };
    const failedLately = this.context.clock.now().getTime() < this.failedAt + RELOAD_AFTER_MS;
    return { state: this.isOnDisk() && !failedLately && !this.closed ? 'ready' : 'missing' };
  }

  /** One job at a time. */
  async run(job: Jobs[P]): Promise<string> {
    const { state } = this.status();
    if (state !== 'ready')
      throw new EngineError(state === 'missing' ? 'engine_missing' : 'model_downloading');
    const running = this.running?.ended === false ? this.running : this.start();
    await running.ready;
    return running.run(job);
  }

  /** Starts the download if the model is missing and may be fetched, and does not wait for it. */
  downloadIfMissing(): void {
    const { MODEL_DOWNLOAD, HF_ENDPOINT, MODELS_DIR } = this.settings;
    if (MODEL_DOWNLOAD === 'off' || this.download || this.closed || this.isOnDisk()) return;
    const { log } = this.context;
    log.info(`Fetching the ${this.purpose} model ${this.name} into ${MODELS_DIR}`);
    this.running?.end();
    this.download = { receivedBytes: 0, totalBytes: 0 };
    const fetching = this.start(HF_ENDPOINT);
    void fetching.ready
      .then(
        () => log.info(`The ${this.purpose} model is ready`),
        // `start` has logged why.
        () => undefined,
      )
      .finally(() => {
        fetching.end();
        this.download = undefined;
      });
  }

  close(): void {
    this.closed = true;
    this.running?.end();
  }

  private isOnDisk(): boolean {
    return modelFiles[this.purpose].every((file) =>
      existsSync(join(this.settings.MODELS_DIR, this.name, file)),
    );
  }

  private start(hub?: string): ModelProcess {
    const { settings, context, purpose, name } = this;
    const running = new ModelProcess({
      file: this.file,
      env: context.env,
      model: { purpose, name, hub, folder: settings.MODELS_DIR, threads: settings.MODEL_THREADS },
      timeoutMs: settings.ENGINE_TIMEOUT_SECONDS * 1000,
      maxMemoryBytes: settings.MODEL_MEMORY_MB * 2 ** 20,
      onProgress: (download) => this.showProgress(download),
    });
    this.failedAt = -Infinity;
    running.ready.catch((error: Error) => {
      running.end();
      this.failedAt = context.clock.now().getTime();
      if (this.closed) return;
      context.log.warn(
        `The ${purpose} model ${name} could not be ${hub ? 'fetched' : 'loaded'}. ` +
          `Put its files in MODELS_DIR, or set LLM_URL. ${error.message}`,
      );
    });
    return (this.running = running);
  }

  private showProgress({ receivedBytes, totalBytes }: Download): void {
    if (!this.download) return;
    const before = tenthsOf(this.download);
    this.download = { receivedBytes, totalBytes };
    if (tenthsOf(this.download) === before) return;
    const [received, total] = [receivedBytes, totalBytes].map((bytes) => Math.round(bytes / 1e6));
    this.context.log.info(`Fetched ${received} of ${total} MB of the ${this.purpose} model`);
  }
}
