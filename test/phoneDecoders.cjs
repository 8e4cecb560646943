// Where it finds Node's Buffer, @exodus/bytes trusts TextDecoder with UTF-16, which Expo's lacks.
// A phone has no Buffer, so the library is loaded without one, and runs as it does there.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
