import { onAbort } from '@chalkpack/core/generate/abort';
import { createAnswerClient } from '@chalkpack/core/generate/client';
import { MODEL_SETTINGS, type LocalModel } from '@chalkpack/core/generate/model';
import { initLlama } from 'llama.rn';
import type { AnswerServices } from '../answers';
import { fileAt } from './files';

const localModel: LocalModel = {
  async load(path) {
    const context = await initLlama({
      model: fileAt(path).uri,
      n_ctx: MODEL_SETTINGS.contextTokens,
      // The graphics drivers of cheap phones are slower than their processors, or crash.
      n_gpu_layers: 0,
      use_mmap: true,
      use_mlock: false,
    });
    const stop = (): void => void context.stopCompletion();
    return {
      async complete(messages, signal) {
        const stopListening = onAbort(signal, stop);
        const reply = await context
          .completion(
            {
              messages,
              n_predict: MODEL_SETTINGS.answerTokens,
              temperature: MODEL_SETTINGS.temperature,
              enable_thinking: false,
            },
            // A stop that comes before the engine has begun is lost, so it is repeated.
            () => signal.aborted && stop(),
          )
          .finally(stopListening);
        return reply.stopped_eos || reply.stopped_word ? reply.content || reply.text : null;
      },
      release: () => context.release(),
    };
  },
};

export function answerServices(backendUrl: string): AnswerServices {
  return { answerService: createAnswerClient(backendUrl), localModel };
}
