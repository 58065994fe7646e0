import * as fc from 'fast-check';
import { z } from 'zod';

import { IMPORT_FIELD_LABELS, parseHerdTable, readHerdTable } from '.';
import { animalSchema, MAX_AGE_MONTHS, MAX_NAME_LENGTH, MAX_TAG_LENGTH } from '../animal';
import { UserError } from '../errors';
import { calendarDateSchema } from '../time';

const TODAY = '2027-01-09';
const RUN_PARAMETERS = { seed: 20270109, numRuns: 1000 };

const { shape } = animalSchema;
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH).nullable();
const pastDateSchema = calendarDateSchema.refine((date) => date <= TODAY).nullable();
const importedAnimalSchema = z
  .object(shape)
  .pick({ eid: true, sex: true, weightKg: true, bcs: true })
  .extend({
    tag: shape.tag.max(MAX_TAG_LENGTH),
    name: nameSchema,
    breed: nameSchema,
    penGroup: shape.penGroup.max(MAX_NAME_LENGTH),
    approxAgeMonths: z.int().min(0).max(MAX_AGE_MONTHS).nullable(),
    birthDate: pastDateSchema,
    weightDate: pastDateSchema,
    bcsDate: pastDateSchema,
  });

const cellArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[a-z '=-]{0,80}$/, { size: 'max' }),
  fc.stringMatching(/^\d{1,4}([.,]\d{1,3})?( kg| lb)?$/),
  fc.stringMatching(/^(20)?[0-3]?\d[/.-][01]?\d[/.-](20)?[0-3]\d$/),
  fc.stringMatching(/^\d{14,16}$/),
  fc.double().map(String),
  fc.constantFrom('', '-', 'F', 'died', '3.25', 'constructor', '\u0000'),
);

const tableArbitrary = fc
  .tuple(fc.shuffledSubarray(Object.values(IMPORT_FIELD_LABELS)), fc.constantFrom(',', ';', '\t'))
  .chain(([labels, delimiter]) => {
    const headers = ['Tag', ...labels];
    return fc
      .array(fc.tuple(...headers.map(() => cellArbitrary)))
      .map((rows) => [headers, ...rows].map((cells) => cells.join(delimiter)).join('\n'));
  });

const punctuationArbitrary = fc.string({
  unit: fc.constantFrom('Tag', '1', '"', ',', ';', ' ', '\r', '\n'),
  size: 'medium',
});

function parseUnlessRefused(bytes: Uint8Array) {
  try {
    return parseHerdTable(bytes);
  } catch (error) {
    if (error instanceof UserError) return null;
    throw error;
  }
}

it.each<[string, fc.Arbitrary<Uint8Array>]>([
  ['bytes', fc.uint8Array()],
  ['quotes and delimiters', punctuationArbitrary.map((text) => Buffer.from(text))],
  ['tables', tableArbitrary.map((text) => Buffer.from(text))],
])('gives valid animals or a UserError for random %s', (_inputName, bytesArbitrary) => {
  const property = fc.property(bytesArbitrary, (bytes) => {
    const table = parseUnlessRefused(bytes);
    if (table === null) return;
    const { animals } = readHerdTable(table, { today: TODAY, weightUnit: 'lb', defaultSex: 'F' });
    expect(z.array(importedAnimalSchema).safeParse(animals).error).toBeUndefined();
  });
  fc.assert(property, RUN_PARAMETERS);
});

it('lists each row of a random table as an animal or as skipped', () => {
  const property = fc.property(tableArbitrary, (text) => {
    const table = parseUnlessRefused(Buffer.from(text));
    if (table === null) return;
    const { animals, rejectedRows } = readHerdTable(table, { today: TODAY });
    const skippedRows = rejectedRows.filter((row) => row.isRowSkipped);
    expect(animals.length + skippedRows.length).toBe(table.rows.length);
  });
  fc.assert(property, RUN_PARAMETERS);
});
