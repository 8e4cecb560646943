// SQLite and file writes need the synchronous OPFS calls that only a worker has.
import initSqlite from './vendor/sqlite/sqlite3.mjs';

const RECORDS = '/records.db';
const POOL_FOLDER = ['.opfs-sahpool', '.opaque'];

// At start-up SQLite warns about another of its OPFS drivers, which we do not use.
globalThis.sqlite3ApiConfig = { warn() {} };
const starting = initSqlite();
const databases = [];
let pool;

/**
 * SQLite deletes its whole pool if it cannot open one of the files, and the worker of the page
 * before a reload can hold them for a moment after that page has gone.
 */
async function poolIsFree() {
  let folder = await navigator.storage.getDirectory();
  for (const name of POOL_FOLDER) folder = await folder.getDirectoryHandle(name, { create: true });
  for await (const file of folder.values()) {
    const access = await file.createSyncAccessHandle().catch(() => null);
    if (!access) return false;
    access.close();
  }
  return true;
}

async function openPool() {
  while (!(await poolIsFree())) await new Promise((resolve) => setTimeout(resolve, 50));
  return (await starting).installOpfsSAHPoolVfs({});
}

const recordsPool = () => (pool ??= openPool());

const bound = (sql, params) => ({ sql, bind: params?.length ? params : undefined });

const calls = {
  async openRecords() {
    return databases.push(new (await recordsPool()).OpfsSAHPoolDb(RECORDS)) - 1;
  },
  exportRecords: async () => (await recordsPool()).exportFile(RECORDS),
  importRecords: async (file) => (await recordsPool()).importDb(RECORDS, await file.arrayBuffer()),
  async openPack(file) {
    const { oo1, capi, wasm } = await starting;
    const bytes = new Uint8Array(await file.arrayBuffer());
    const db = new oo1.DB();
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
    const copy = wasm.allocFromTypedArray(bytes);
    db.checkRc(capi.sqlite3_deserialize(db, 'main', copy, bytes.length, bytes.length, flags));
    return databases.push(db) - 1;
  },
  all: (id, sql, params) =>
    databases[id].exec({ ...bound(sql, params), rowMode: 'object', returnValue: 'resultRows' }),
  transaction(id, statements) {
    databases[id].transaction((db) => {
      for (const { sql, params } of statements) db.exec(bound(sql, params));
    });
  },
  close: (id) => databases[id].close(),
  async write(handle, bytes, at) {
    const access = await handle.createSyncAccessHandle();
    try {
      if (at === undefined) access.truncate(0);
      access.write(bytes, { at });
    } finally {
      access.close();
    }
  },
};

self.onmessage = async ({ data: { name, args }, ports: [reply] }) => {
  try {
    reply.postMessage({ result: await calls[name](...args) });
  } catch (error) {
    reply.postMessage({ error: String(error) });
  }
};
