import type { CaseSystem } from './clinical';
import { DIAGNOSES, type Diagnosis, getFallbackDiagnosisName } from './diagnosisCatalog';

function getLookupKey(text: string): string {
  // The iOS keyboard types a typographic apostrophe.
  return text.toLowerCase().replace(/\s/g, '').replace(/’/g, "'");
}

const DIAGNOSES_BY_KEY = new Map(
  DIAGNOSES.flatMap((diagnosis) =>
    [diagnosis.name, ...diagnosis.synonyms].map((name) => [getLookupKey(name), diagnosis] as const),
  ),
);

/** Returns the diagnosis whose name or synonym is text, ignoring case and spacing. */
export function findDiagnosis(text: string): Diagnosis | undefined {
  return DIAGNOSES_BY_KEY.get(getLookupKey(text));
}

/** Always returns a catalog name, so that free text never leaves the phone. */
export function getReportableDiagnosis(text: string, bodySystem: CaseSystem): string {
  return findDiagnosis(text)?.name ?? getFallbackDiagnosisName(bodySystem);
}
