// The browser preview bundles this file, so it has no imports.

export const FAULTS = ['none', 'delay', 'offline', 'error', 'malformed'] as const;
export type Fault = (typeof FAULTS)[number];
