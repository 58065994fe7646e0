import { randomUUID } from 'node:crypto';

import { DRUGS, MONOGRAPHS, QUESTIONS } from '@penside/content';
import {
  DOSE_UNITS,
  drugSchema,
  monographSchema,
  questionSchema,
  RESTRICTIONS,
  ROUTES,
} from '@penside/contract';
import { Client, DatabaseError } from 'pg';

import { insertMissingItems } from '../src';
import { setUpDatabase } from './support/testDatabase';
import { toCamelCaseKeys } from '../src/postgres/keyCase';

const REPLACEMENT_VALUES: unknown[] = [
  ...[undefined, null, true, {}],
  ...[0, -1, 1.5, 4, 1e20],
  ...['', ' \n', '\u00a0\ufeff', 'Not an id', '5', 'NaN', 'Infinity', '2027-02-30'],
  ...[[], [null], [''], [0], ['NaN'], [['IM']], [[1]]],
];

/** Returns a copy of value for each of its nodes and each replacement of that node. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [...REPLACEMENT_VALUES, ...listMutations(child)].map((replacement) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: replacement }),
    ),
  );
}

const drug = drugSchema.parse(DRUGS[0]);
const dryCowDrug = { ...drug, milk: { kind: 'dryCow', minDryDays: 30, postCalvingHours: 72 } };
const lactatingCowDrug = {
  ...drug,
  milk: { kind: 'hours', hours: 96 },
  meat: { kind: 'days', days: 28 },
};
const monograph = {
  ...MONOGRAPHS[0],
  signs: ['Sign'],
  differentials: [{ name: 'Ketosis', monographId: 'ketosis' }],
  diagnosis: ['Test'],
  samples: ['Sample'],
  treatmentClasses: [
    { class: 'Antimicrobial', drugId: drug.id, doseRange: null, note: 'Note' },
    { class: 'Fluids', drugId: null, doseRange: 'To effect', note: null },
  ],
  prevention: ['Measure'],
};

describe('content constraints', () => {
  const { getUrl, runSql } = setUpDatabase();
  // A pool would reconnect after each refused statement.
  let client: Client;

  beforeEach(async () => {
    client = new Client(getUrl());
    await client.connect();
  });

  afterEach(() => client.end());

  /** Returns the row as it was stored, or null if PostgreSQL refused it. */
  async function storeItem(table: 'drugs' | 'monographs' | 'questions', item: unknown) {
    const id = randomUUID();
    try {
      await insertMissingItems(client, table, [Object.assign({}, item, { id })]);
    } catch (error) {
      if (error instanceof DatabaseError) return null;
      throw error;
    }
    const rows = await runSql(`SELECT * FROM ${table} WHERE id = $1`, [id]);
    return rows.map(toCamelCaseKeys)[0];
  }

  it.each([
    ['dry-cow drug', 'drugs', drugSchema, dryCowDrug],
    ['lactating-cow drug', 'drugs', drugSchema, lactatingCowDrug],
    ['monograph', 'monographs', monographSchema, monograph],
    ['question', 'questions', questionSchema, QUESTIONS[0]],
  ] as const)(
    'store no mutated %s that the contract refuses',
    async (_name, table, schema, item) => {
      expect(await storeItem(table, item)).not.toBeNull();

      for (const mutation of listMutations(item)) {
        const storedItem = await storeItem(table, mutation);
        if (storedItem) expect(schema.safeParse(storedItem).error).toBeUndefined();
      }
    },
  );

  it('accept every route and restriction of the contract', async () => {
    const lists = { alternateRoutes: ROUTES, restrictions: RESTRICTIONS };

    expect(await storeItem('drugs', { ...drug, ...lists })).toMatchObject(lists);
  });

  it.each(DOSE_UNITS)('accept the dose unit %s', async (unit) => {
    expect(await storeItem('drugs', { ...drug, dose: { ...drug.dose, unit } })).not.toBeNull();
  });

  it.each([
    `UPDATE drugs SET dose = dose || '{"max": 1e400}'`,
    `UPDATE drugs SET dose = dose || '{"min": 1e-400}'`,
    `UPDATE drugs SET meat = meat || '{"day": 28}'`,
    `UPDATE monographs SET differentials = '[{"name": "X", "monographId": "unknown"}]'`,
    `UPDATE monographs SET treatment_classes =
       '[{"class": "X", "drugId": "unknown", "doseRange": null, "note": null}]'`,
    `INSERT INTO protocol_notes (id, text) VALUES ('Not an id', 'Text')`,
    `INSERT INTO protocol_notes (id, text) VALUES ('note', ' ')`,
    `INSERT INTO protocol_notes (id, text, published_at) VALUES ('note', 'Text', 'infinity')`,
    `UPDATE drugs SET id = id || '-renamed'`,
    'DELETE FROM drugs',
    'TRUNCATE protocol_notes',
  ])('refuse %s', async (sql) => {
    // SQLSTATE class 22 is a data exception, and 23 a constraint violation.
    await expect(runSql(sql)).rejects.toMatchObject({ code: expect.stringMatching(/^2[23]/) });
  });
});
