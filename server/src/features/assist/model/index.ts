import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS, primaryLanguage, type TranslatorStatus } from '@sle/core';
import { workerFile } from '../../../paths';
import type { Context } from '../../../platform/context';
import { EngineError, type TranslationJob, type Translator } from '../engines';
import type { AssistSettings } from '../settings';
import { ModelProcess } from './process';

/** What transformers.js reads for an 8-bit encoder and decoder. */
export const modelFiles = [
  'config.json',
  'tokenizer.json',
  'tokenizer_config.json',
  'onnx/encoder_model_quantized.onnx',
  'onnx/decoder_model_merged_quantized.onnx',
];

/** A model that would not load is not tried again sooner, since each try takes seconds of CPU. */
const RELOAD_AFTER_MS = MINUTE_MS;

type Download = NonNullable<TranslatorStatus['download']>;

/** The default engine: a neural model in a child process, which starts when it is needed. */
export class ModelTranslator implements Translator {
  readonly id: string;
  readonly concurrency = 1;
  readonly detectsSource = false;
  private running: ModelProcess | undefined;
  private download: Download | undefined;
  private failedAt = -Infinity;
  private closed = false;

  constructor(
    private readonly context: Pick<Context, 'env' | 'clock' | 'log'>,
    private readonly settings: AssistSettings,
    private readonly file = workerFile('model'),
  ) {
    this.id = `model 1 ${settings.TRANSLATION_MODEL}`;
  }

  status(): TranslatorStatus {
    if (this.download) return { state: 'downloading', download: this.download };
    const failedLately = this.context.clock.now().getTime() < this.failedAt + RELOAD_AFTER_MS;
    return { state: this.isOnDisk() && !failedLately && !this.closed ? 'ready' : 'missing' };
  }

  async translate(job: TranslationJob): Promise<string> {
    if (job.source && primaryLanguage(job.source) === primaryLanguage(job.target)) return job.text;
    if (!this.running || this.running.ended) this.requireReady();
    if (this.download) throw new EngineError('model_downloading');
    const running = this.running?.ended === false ? this.running : this.start();
    await running.ready;
    return running.translate(job);
  }

  /** Starts the download if the model is missing and may be fetched, and does not wait for it. */
  downloadIfMissing(): void {
    const { MODEL_DOWNLOAD, HF_ENDPOINT, TRANSLATION_MODEL, MODELS_DIR } = this.settings;
    if (MODEL_DOWNLOAD === 'off' || this.download || this.closed || this.isOnDisk()) return;
    const { log } = this.context;
    log.info(`Fetching the translation model ${TRANSLATION_MODEL} into ${MODELS_DIR}`);
    this.running?.end();
    this.download = { receivedBytes: 0, totalBytes: 0 };
    void this.start(HF_ENDPOINT)
      .ready.then(
        () => log.info('The translation model is ready'),
        () => undefined,
      )
      .finally(() => (this.download = undefined));
  }

  close(): void {
    this.closed = true;
    this.running?.end();
  }

  private requireReady(): void {
    if (this.status().state === 'missing') throw new EngineError('engine_missing');
  }

  private isOnDisk(): boolean {
    const { MODELS_DIR, TRANSLATION_MODEL } = this.settings;
    return modelFiles.every((file) => existsSync(join(MODELS_DIR, TRANSLATION_MODEL, file)));
  }

  private start(hub?: string): ModelProcess {
    const { settings, context } = this;
    const running = new ModelProcess({
      file: this.file,
      env: context.env,
      model: settings.TRANSLATION_MODEL,
      folder: settings.MODELS_DIR,
      hub,
      threads: settings.MODEL_THREADS,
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
        `Translation is unavailable, because ${settings.TRANSLATION_MODEL} could not be ${hub ? 'fetched' : 'loaded'}. ` +
          `Put its files in MODELS_DIR, or set LLM_URL. ${error.message}`,
      );
    });
    return (this.running = running);
  }

  private showProgress({ receivedBytes, totalBytes }: Download): void {
    if (!this.download) return;
    const tenth = (of: Download): number =>
      of.totalBytes ? Math.floor((10 * of.receivedBytes) / of.totalBytes) : -1;
    const before = tenth(this.download);
    this.download = { receivedBytes, totalBytes };
    if (tenth(this.download) === before) return;
    const [received, total] = [receivedBytes, totalBytes].map((bytes) => Math.round(bytes / 1e6));
    this.context.log.info(`Translation model: ${received} of ${total} MB`);
  }
}
