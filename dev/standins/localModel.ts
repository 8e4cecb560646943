import { MODEL_SETTINGS, type LocalModel } from '@chalkpack/core/generate/model';
import type * as Engine from '@wllama/wllama/esm/index.js';
import { blobAt } from './files';

const FOLDER = '/vendor/wllama';

export const localModel: LocalModel = {
  async load(path) {
    const script = `${FOLDER}/index.min.js`;
    const { Wllama } = (await import(/* @metro-ignore */ script)) as typeof Engine;
    const wllama = new Wllama(
      { default: `${FOLDER}/wasm/wllama.wasm` },
      { suppressNativeLog: true },
    );
    // Its build for older browsers would come from a CDN.
    wllama.setCompat(null);
    await wllama.loadModel([await blobAt(path)], {
      n_ctx: MODEL_SETTINGS.contextTokens,
      n_gpu_layers: 0,
      n_parallel: 1,
    });
    return {
      async complete(messages, abortSignal) {
        const { choices } = await wllama.createChatCompletion({
          messages,
          abortSignal,
          max_tokens: MODEL_SETTINGS.answerTokens,
          temperature: MODEL_SETTINGS.temperature,
          chat_template_kwargs: { enable_thinking: false },
        });
        return choices[0]?.finish_reason === 'stop' ? (choices[0].message.content ?? null) : null;
      },
      release: () => wllama.exit(),
    };
  },
};
