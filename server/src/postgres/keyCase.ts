function mapKeys(record: object, mapKey: (key: string) => string): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [mapKey(key), value]));
}

/** Converts only the top-level keys: nested values are stored as jsonb, in camel case. */
export function toSnakeCaseKeys(item: object): Record<string, unknown> {
  return mapKeys(item, (key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
}

export function toCamelCaseKeys(row: object): Record<string, unknown> {
  return mapKeys(row, (key) =>
    key.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
  );
}
