import { DRUGS, MONOGRAPHS } from '@penside/content';
import {
  type ContentUpdate,
  DIAGNOSES,
  type Drug,
  findDiagnosis,
  type Monograph,
  type ProtocolNote,
} from '@penside/contract';

import { compareKeys, filterByQuery, sortNaturally } from './text';

export const CONTENT_ORIGIN_TEXT =
  'The reference, the drug figures and the drill are model-written and have not been reviewed by a veterinarian.';

export interface Reference {
  /** By title. */
  monographs: Monograph[];
  /** By name. */
  drugs: Drug[];
  /** Newest first. */
  protocolNotes: ProtocolNote[];
}

export type DownloadedContent = Omit<ContentUpdate, 'version'>;

function applyDownloads<Item extends { id: string }>(
  bundledItems: readonly Item[],
  downloadedItems: readonly (Item & { isRetired: boolean })[],
): Item[] {
  const itemsById = new Map(bundledItems.map((item) => [item.id, item]));
  for (const item of downloadedItems) {
    if (item.isRetired) itemsById.delete(item.id);
    else itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** Downloaded items override bundled ones, so an app update never undoes a correction. */
export function createReference(downloads: DownloadedContent): Reference {
  return {
    monographs: sortNaturally(
      applyDownloads(MONOGRAPHS, downloads.monographs),
      ({ title }) => title,
    ),
    drugs: sortNaturally(applyDownloads(DRUGS, downloads.drugs), ({ genericName }) => genericName),
    protocolNotes: applyDownloads<ProtocolNote>([], downloads.protocolNotes).sort((left, right) =>
      compareKeys(right.publishedAt, left.publishedAt),
    ),
  };
}

export function findMonograph(
  { monographs }: Reference,
  monographId: string | null | undefined,
): Monograph | null {
  return monographs.find(({ id }) => id === monographId) ?? null;
}

export function findDrug({ drugs }: Reference, drugId: string | null | undefined): Drug | null {
  return drugs.find(({ id }) => id === drugId) ?? null;
}

export function findDiagnosisMonograph(reference: Reference, diagnosis: string): Monograph | null {
  return findMonograph(reference, findDiagnosis(diagnosis)?.monographId);
}

function getDrugSearchText({ genericName, brandNames, drugClass }: Drug): string {
  return [genericName, ...brandNames, drugClass].join(' ');
}

function getDiseaseNames({ id, title }: Monograph): string {
  const diagnoses = DIAGNOSES.filter(({ monographId }) => monographId === id);
  return [title, ...diagnoses.flatMap(({ name, synonyms }) => [name, ...synonyms])].join(' ');
}

/** Monographs that match by disease name come before those that match by sign or drug. */
export function searchReference(
  reference: Reference,
  query: string,
): Pick<Reference, 'monographs' | 'drugs'> {
  function getFullText(monograph: Monograph): string {
    const treatments = monograph.treatmentClasses.map((treatment) => {
      const drug = findDrug(reference, treatment.drugId);
      return drug ? getDrugSearchText(drug) : treatment.class;
    });
    return [getDiseaseNames(monograph), ...monograph.signs, ...treatments].join(' ');
  }

  const nameMatches = filterByQuery(reference.monographs, query, getDiseaseNames);
  const textMatches = filterByQuery(reference.monographs, query, getFullText);
  return {
    monographs: [...new Set([...nameMatches, ...textMatches])],
    drugs: filterByQuery(reference.drugs, query, getDrugSearchText),
  };
}
