import { Refusal } from '@chalkpack/core/refusal';
import {
  collections,
  type CollectionName,
  type RecordOf,
  type Records,
} from '@chalkpack/schemas/records/collections';
import { z } from 'zod';
import { NO_RECORDS } from '../records';

/** Compiling a schema takes as long as checking about this many records without it. */
const WORTH_COMPILING = 200;

type StoredRecord = RecordOf<CollectionName>;

/** Records as they were stored, by collection, before any check. */
export type RawRecords = Record<string, unknown[]>;
export type Migration = (records: RawRecords) => RawRecords;

/** The first turns format 1 into format 2, and so on. Adding one raises the format version. */
const MIGRATIONS: readonly Migration[] = [];

export function formatVersion(migrations: readonly Migration[] = MIGRATIONS): number {
  return migrations.length + 1;
}

export class NewerFormat extends Refusal {
  constructor() {
    super('This was saved by a newer Chalkpack. Update the app to open it.');
  }
}

export interface Unreadable {
  collection: string;
  json: string;
}

interface Reading {
  migrations?: readonly Migration[];
  /** `put` wrote these in today's format, so one that passes needs no tidied copy. */
  areTidy?: boolean;
}

/** Brings stored records up to today's format, and checks each by itself. */
export function upgrade(
  raw: RawRecords,
  version: number,
  { migrations = MIGRATIONS, areTidy = false }: Reading = {},
): { records: Records; unreadable: Unreadable[] } {
  if (version > formatVersion(migrations)) throw new NewerFormat();
  const migrated = migrations.slice(version - 1).reduce((data, migrate) => migrate(data), raw);
  let records = NO_RECORDS;
  const unreadable: Unreadable[] = [];
  for (const [collection, stored] of Object.entries(migrated)) {
    const schema = Object.hasOwn(collections, collection)
      ? collections[collection as CollectionName]
      : undefined;
    const checker = schema && stored.length > WORTH_COMPILING ? z.compile(schema) : schema;
    const byId = new Map<string, unknown>();
    for (const candidate of stored) {
      const record = checker && checked(checker, candidate, areTidy);
      if (record && !byId.has(record.id)) byId.set(record.id, record);
      else unreadable.push({ collection, json: JSON.stringify(candidate) });
    }
    if (schema) records = { ...records, [collection]: [...byId.values()] };
  }
  return { records, unreadable };
}

/** Its type refuses a schema with a default, which a record that is not copied would go without. */
function checked(
  schema: z.ZodType<StoredRecord, StoredRecord>,
  candidate: unknown,
  isTidy: boolean,
): StoredRecord | undefined {
  if (!isTidy) return schema.safeParse(candidate).data;
  return schema.validate(candidate) ? candidate : undefined;
}
