import type { MeasuredAnimal } from './animal';
import type { Case } from './case';
import type { Examination } from './examination';
import type { Task } from './task';
import { formatCount, formatList } from './text';
import type { CalendarDate } from './time';
import type { TrackedTreatment } from './treatment';

interface History {
  /** Oldest first. */
  examinations: Examination[];
  /** Newest first. */
  treatments: TrackedTreatment[];
  /** In due order. */
  openTasks: Task[];
}

/** Everything that is recorded about one animal. */
export interface AnimalRecord extends History {
  animal: MeasuredAnimal;
  /** Open cases first, then newest first. */
  cases: Case[];
}

/** The part of an animal's record that belongs to one case. */
export interface CaseRecord extends History {
  clinicalCase: Case;
  animalRecord: AnimalRecord;
  recheckOn: CalendarDate | null;
}

export function getCaseRecord(animalRecord: AnimalRecord, clinicalCase: Case): CaseRecord {
  const belongsToCase = ({ caseId }: { caseId: string | null }): boolean =>
    caseId === clinicalCase.id;
  const openTasks = animalRecord.openTasks.filter(belongsToCase);
  return {
    clinicalCase,
    animalRecord,
    examinations: animalRecord.examinations.filter(belongsToCase),
    treatments: animalRecord.treatments.filter(belongsToCase),
    openTasks,
    recheckOn: openTasks[0]?.dueOn ?? null,
  };
}

/** Says what deleting the animal or the case takes with it. */
export function formatDeletionScope(record: History & { cases?: Case[] }): string {
  const counts = {
    case: record.cases?.length ?? 0,
    examination: record.examinations.length,
    treatment: record.treatments.length,
    task: record.openTasks.length,
  };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const scope = parts.length > 0 ? `This also deletes ${formatList(parts)}. ` : '';
  return `${scope}It can’t be undone.`;
}
