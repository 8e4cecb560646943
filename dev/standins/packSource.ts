import { fetchText, type PackSource } from '@chalkpack/core/install/source';
import { needNetwork } from '../controls/airplane';
import { files } from './files';

export const packSource: PackSource = {
  async text(url, signal) {
    needNetwork();
    return fetchText(url, signal);
  },
  async download({ url, path, headers, signal, onProgress }) {
    needNetwork();
    const reply = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!reply.ok || !reply.body) throw new Error(`The server answered ${reply.status}.`);
    let arrived = 0;
    const counted = reply.body.pipeThrough(
      new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, stream) {
          needNetwork();
          onProgress((arrived += chunk.length));
          stream.enqueue(chunk);
        },
      }),
    );
    await files.write(path, await new Response(counted).bytes());
  },
};
