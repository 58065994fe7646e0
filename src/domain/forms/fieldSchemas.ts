import { z } from 'zod';

import { isAmbiguousDecimal, parseDecimal } from '../decimal';
import { formatRange, type ValueRange } from '../examination';
import { collapseWhitespace, trimToNull } from '../text';
import { type CalendarDate, getLocalDate } from '../time';
import { convertToStored, type DisplayUnit, formatMeasurement } from '../units';

const FUTURE_MESSAGE = 'This can’t be in the future';

export const optionalTextSchema = z.string().transform(trimToNull);

export function createRequiredTextSchema(message: string): z.ZodType<string, string> {
  return z.string().overwrite(collapseWhitespace).min(1, message);
}

function describeInvalidNumber(text: string): string {
  if (!isAmbiguousDecimal(text)) return 'Enter a number';
  const decimalHint = text.endsWith('0') ? '' : `, or as ${text}0 if it is a decimal`;
  return `Type it without a thousands separator${decimalHint}`;
}

/** Blank text is null, never 0. */
export const optionalNumberSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const value = parseDecimal(text);
    if (value === null && text !== '') context.addIssue(describeInvalidNumber(text));
    return value;
  });

export function createRequiredNumberSchema(rules: z.ZodNumber): z.ZodType<number, string> {
  return optionalNumberSchema.pipe(rules);
}

export function createWholeNumberSchema(
  blankMessage: string,
  { min, max }: ValueRange,
): z.ZodType<number, string> {
  const rangeMessage = `Enter ${min} to ${max}`;
  return createRequiredNumberSchema(
    z
      .number(blankMessage)
      .min(min, rangeMessage)
      .max(max, rangeMessage)
      .multipleOf(1, 'Enter a whole number'),
  );
}

/**
 * Parses text in unit to the stored unit. Text that still shows storedValue yields storedValue
 * itself, so that opening and saving a form never rounds it.
 */
export function createMeasurementSchema(
  range: ValueRange,
  unit: DisplayUnit,
  storedValue: number | null = null,
): z.ZodType<number | null, string> {
  const displayedValue = parseDecimal(formatMeasurement(storedValue, unit));
  const { min, max, step } = range;
  return optionalNumberSchema
    .transform((value) => {
      if (value === null) return null;
      return value === displayedValue ? storedValue : convertToStored(value, unit);
    })
    .refine(
      (value) => value === null || (value >= min && value <= max),
      `Must be ${formatRange(range, unit)} ${unit}`,
    )
    .refine(
      (value) => value === null || !step || value === storedValue || value % step === 0,
      step === 1 ? 'Enter a whole number' : `Use steps of ${step}`,
    );
}

/** Null is now. */
export function createPastInstantSchema(now: number): z.ZodType<number, number | null> {
  return z
    .number()
    .max(now, FUTURE_MESSAGE)
    .nullable()
    .transform((instant) => instant ?? now);
}

export function createPastDateSchema(now: number): z.ZodType<CalendarDate, CalendarDate> {
  return z.string().refine((date) => date <= getLocalDate(now), FUTURE_MESSAGE);
}
