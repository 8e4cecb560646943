import { pipeline, Transform, type Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const CHUNKS_PER_TURN = 2;

/**
 * Node accepts one new connection on each turn of its event loop. Hundreds of fast downloads would
 * make the turns so long that a question waited seconds to be heard, so the downloads take turns.
 */
export function takeTurns(): (download: Readable) => Readable {
  const inLine = pLimit(CHUNKS_PER_TURN);
  return (download) => {
    const paced = new Transform({
      transform(chunk, _encoding, done) {
        void inLine(() => nextTurn()).then(() => done(null, chunk));
      },
    });
    // A failure destroys `paced`, which is how Fastify hears of it.
    return pipeline(download, paced, () => {});
  };
}
