const worker = new Worker('/storage-worker.js', { type: 'module' });

/** Calls a function of `public/storage-worker.js`. */
export function inWorker<Result>(name: string, ...args: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<{ result: Result; error?: string }>) => {
      port1.close();
      if (data.error === undefined) resolve(data.result);
      else reject(new Error(data.error));
    };
    worker.postMessage({ name, args }, [port2]);
  });
}
