import pLimit from 'p-limit';
import { onAbort } from './abort';
import type { ChatMessage, LoadedModel, LocalModel } from './model';

/** A start lasts until the first reply, since a model's memory is only claimed as it is used. */
export interface StartWatcher {
  /** The model is loaded once this resolves, and not at all if it rejects. */
  starting(): Promise<void>;
  ended(outcome: 'ran' | 'failed'): void;
}

interface Job {
  path: string;
  messages: ChatMessage[];
  watcher: StartWatcher;
}

/** Loads a model on first use. An engine takes one job at a time, so all of its work waits in line. */
export class ModelQueue {
  private readonly engine: LocalModel;
  private readonly inTurn = pLimit(1);
  private readonly jobs = new Set<AbortController>();
  private loaded: { path: string; model: LoadedModel; hasReplied?: boolean } | null = null;

  constructor(engine: LocalModel) {
    this.engine = engine;
  }

  /** Null when the job was stopped or the reply cut short. */
  complete(job: Job, signal: AbortSignal): Promise<string | null> {
    const controller = new AbortController();
    const stopListening = onAbort(signal, () => controller.abort());
    this.jobs.add(controller);
    return this.inTurn(() => this.run(job, controller.signal)).finally(() => {
      stopListening();
      this.jobs.delete(controller);
    });
  }

  /** Stops every job and frees the model's memory. A later job loads it again. */
  release(): Promise<void> {
    for (const job of this.jobs) job.abort();
    return this.inTurn(() => this.unload());
  }

  private async run({ path, messages, watcher }: Job, signal: AbortSignal): Promise<string | null> {
    if (signal.aborted) return null;
    if (this.loaded?.path !== path) await this.unload();
    const isStart = !this.loaded?.hasReplied;
    if (isStart) await watcher.starting();
    let failed = false;
    try {
      this.loaded ??= { path, model: await this.engine.load(path) };
      const reply = signal.aborted ? null : await this.loaded.model.complete(messages, signal);
      this.loaded.hasReplied ||= reply !== null;
      return reply;
    } catch (error) {
      if (signal.aborted && this.loaded) return null;
      failed = true;
      await this.unload();
      throw error;
    } finally {
      if (isStart) watcher.ended(failed ? 'failed' : 'ran');
    }
  }

  private async unload(): Promise<void> {
    const { loaded } = this;
    this.loaded = null;
    // An engine that cannot let go must not keep the next model from loading.
    await loaded?.model.release().catch(() => {});
  }
}
