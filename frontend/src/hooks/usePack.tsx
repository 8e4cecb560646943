import type { SqlDatabase, SqlReader, SqlValue } from '@chalkpack/core/ports';
import type { PackFile } from '@chalkpack/schemas/records/pack';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Services } from '../services/services';
import { useRecord } from './store';
import { useServices } from './useServices';

export type Pack =
  { status: 'ready'; db: SqlReader } | { status: 'missing' | 'opening' | 'damaged'; db: null };

const MISSING: Pack = { status: 'missing', db: null };
const OPENING: Pack = { status: 'opening', db: null };
const DAMAGED: Pack = { status: 'damaged', db: null };
const DAMAGE = /corrupt|malformed|not a database|no such (table|column)|disk I\/O/i;

const PackContext = createContext<Pack>(MISSING);

/** The pack's database, when there is one that works. */
export function usePack(): Pack {
  return use(PackContext);
}

export function PackProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const file = useRecord('packFiles', 'library.db');
  const [opened, setOpened] = useState<{ file: PackFile; pack: Pack }>();

  useEffect(() => {
    if (!file) return;
    let current = true;
    const show = (pack: Pack): void => {
      if (current) setOpened({ file, pack });
    };
    const opening = openWhole(services, file);
    opening.then(
      (db) => show({ status: 'ready', db: watched(db, () => show(DAMAGED)) }),
      () => show(DAMAGED),
    );
    return () => {
      current = false;
      opening.then((db) => db.close()).catch(() => {});
    };
  }, [services, file]);

  const pack = !file ? MISSING : opened?.file === file ? opened.pack : OPENING;
  return <PackContext value={pack}>{children}</PackContext>;
}

async function openWhole({ files, databases }: Services, file: PackFile): Promise<SqlDatabase> {
  if ((await files.size(file.path)) !== file.size) throw new Error('The pack file is not whole.');
  return databases.openPack(file.path);
}

/** SQLite finds a damaged page only when a query reaches it. */
function watched(db: SqlReader, onDamage: () => void): SqlReader {
  return {
    all: <Row,>(sql: string, params?: SqlValue[]) =>
      db.all<Row>(sql, params).catch((error: unknown) => {
        if (DAMAGE.test(String(error))) onDamage();
        throw error;
      }),
  };
}
