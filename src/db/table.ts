import type { z } from 'zod';

import { splitIntoBatches } from '@/domain/collections';
import { UserError } from '@/domain/errors';
import type { SqlValue } from '@/services/sqlite';

import { getScalar, type SqlExecutor } from './database';

// With the widest table, this stays under SQLite's limit of 32,766 parameters.
const INSERT_BATCH_SIZE = 200;
const PAGE_SIZE = 1000;

type SqlRow = Record<string, SqlValue>;

/** Maps a domain record to the table whose columns have the names of its fields. */
export interface Table<Item> {
  name: string;
  schema: z.ZodType<Item> & { shape: object };
  /** Stored as 0 or 1. */
  booleanFields?: string[];
  jsonFields?: string[];
  /** What a plain insert does with a duplicate key. By default it fails. */
  conflictClause?: string;
  /** Columns that are written with the record and are not part of it. */
  getKeyColumns?(item: Item): SqlRow;
}

export function listColumns<Item>({ name, schema }: Table<Item>): string {
  return Object.keys(schema.shape)
    .map((field) => `${name}.${field}`)
    .join(', ');
}

function getWrittenColumns<Item>(table: Table<Item>, item: Item): string[] {
  return Object.keys({ ...table.schema.shape, ...table.getKeyColumns?.(item) });
}

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** The values of getWrittenColumns for each of items, in one list. */
function encodeRows<Item>(table: Table<Item>, items: readonly Item[]): SqlValue[] {
  const fields = Object.keys(table.schema.shape) as (keyof Item)[];
  const values: SqlValue[] = [];
  for (const item of items) {
    for (const field of fields) values.push(encodeValue(item[field]));
    if (table.getKeyColumns) values.push(...Object.values(table.getKeyColumns(item)));
  }
  return values;
}

/** Runs sql, which selects listColumns(table) and the columns of Extra. */
export async function queryRecords<Item, Extra = unknown>(
  executor: SqlExecutor,
  table: Table<Item>,
  sql: string,
  params?: SqlValue[],
): Promise<(Item & Extra)[]> {
  const rows = await executor.getAll<Record<string, unknown>>(sql, params);
  for (const row of rows) {
    for (const field of table.booleanFields ?? []) row[field] = row[field] === 1;
    for (const field of table.jsonFields ?? []) row[field] = JSON.parse(row[field] as string);
  }
  return rows as (Item & Extra)[];
}

/** clauses is the SQL that follows `FROM table`. */
export function selectRecords<Item>(
  executor: SqlExecutor,
  table: Table<Item>,
  clauses: string,
  params?: SqlValue[],
): Promise<Item[]> {
  return queryRecords(
    executor,
    table,
    `SELECT ${listColumns(table)} FROM ${table.name} ${clauses}`,
    params,
  );
}

export async function findRecord<Item>(
  executor: SqlExecutor,
  table: Table<Item>,
  id: string,
): Promise<Item | null> {
  const [item] = await selectRecords(executor, table, 'WHERE id = ?', [id]);
  return item ?? null;
}

/** Unwraps the record that a write depends on. */
export function requireRecord<Item>(item: Item | null | undefined): Item {
  if (!item) throw new UserError('This record has been deleted or changed in the meantime.');
  return item;
}

export async function insertRecords<Item>(
  executor: SqlExecutor,
  table: Table<Item>,
  items: readonly Item[],
  conflictClause = table.conflictClause ?? '',
): Promise<void> {
  if (!items[0]) return;
  const columns = getWrittenColumns(table, items[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const batch of splitIntoBatches(items, INSERT_BATCH_SIZE)) {
    await executor.run(
      `INSERT INTO ${table.name} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()} ${conflictClause}`,
      encodeRows(table, batch),
    );
  }
}

/** For each of items, updates the row with its id or inserts one. */
export async function saveRecords<Item extends { id: string }>(
  executor: SqlExecutor,
  table: Table<Item>,
  items: readonly Item[],
): Promise<void> {
  if (!items[0]) return;
  const columns = getWrittenColumns(table, items[0]).filter((column) => column !== 'id');
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  await insertRecords(executor, table, items, `ON CONFLICT (id) DO UPDATE SET ${assignments}`);
}

export function saveRecord<Item extends { id: string }>(
  executor: SqlExecutor,
  table: Table<Item>,
  item: Item,
): Promise<void> {
  return saveRecords(executor, table, [item]);
}

export async function deleteRecord<Item>(
  executor: SqlExecutor,
  table: Table<Item>,
  id: string,
): Promise<void> {
  await executor.run(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}

export function countRecords<Item>(executor: SqlExecutor, table: Table<Item>): Promise<number> {
  return getScalar(executor, `SELECT count(*) AS value FROM ${table.name}`);
}

/** Reads the whole table in insertion order, with one page in memory at a time. */
export async function forEachPage<Item>(
  executor: SqlExecutor,
  table: Table<Item>,
  onPage: (items: Item[]) => Promise<void>,
): Promise<void> {
  const lastRowId = await getScalar<number>(
    executor,
    `SELECT coalesce(max(rowid), 0) AS value FROM ${table.name}`,
  );
  for (let rowId = 0; rowId < lastRowId; rowId += PAGE_SIZE) {
    const items = await selectRecords(
      executor,
      table,
      'WHERE rowid > ? AND rowid <= ? ORDER BY rowid',
      [rowId, rowId + PAGE_SIZE],
    );
    if (items.length > 0) await onPage(items);
  }
}
