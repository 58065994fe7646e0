import type { Animal } from '@/domain/animal';
import type { Case } from '@/domain/case';
import type { Examination } from '@/domain/examination';
import type { TrackedTreatment } from '@/domain/treatment';

/** Friday 8 January 2027, 09:40 in Chicago, the time zone of the tests. */
export const NOW = Date.parse('2027-01-08T09:40:00-06:00');

/** A weight or score in fields is dated at the animal's creation. */
export function buildAnimal(fields: Partial<Animal> = {}): Animal {
  const createdAt = fields.createdAt ?? NOW;
  return {
    id: 'animal',
    tag: 'A-101',
    eid: null,
    name: null,
    breed: null,
    sex: 'F',
    birthDate: null,
    approxAgeMonths: null,
    ageEnteredOn: null,
    penGroup: 'Pen 3',
    weightKg: null,
    weightAt: fields.weightKg ? createdAt : null,
    bcs: null,
    bcsAt: fields.bcs ? createdAt : null,
    photoFileName: null,
    isQuarantined: false,
    disposition: 'inHerd',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function buildCase(fields: Partial<Case> = {}): Case {
  return {
    id: 'case',
    animalId: 'animal',
    presentedOn: '2027-01-08',
    bodySystem: 'respiratory',
    signs: [],
    severity: 'moderate',
    finalDiagnosis: null,
    outcome: null,
    closedAt: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildExamination(fields: Partial<Examination> = {}): Examination {
  return {
    id: 'examination',
    caseId: 'case',
    at: NOW,
    tempC: null,
    hrBpm: null,
    rrBpm: null,
    rumenPer2Min: null,
    hydration: null,
    weightKg: null,
    bcs: null,
    notes: null,
    ...fields,
  };
}

/** A free-text drug with 72 milk hours and 28 meat days. */
export function buildTreatment(fields: Partial<TrackedTreatment> = {}): TrackedTreatment {
  return {
    id: 'treatment',
    animalId: 'animal',
    caseId: null,
    courseId: null,
    doseNumber: null,
    courseDoseCount: null,
    courseIntervalHours: null,
    remainingDoseCount: 0,
    drugId: null,
    drugName: 'Drug A',
    doseUnit: 'mg/kg',
    dose: 2.2,
    concentration: 50,
    weightKg: 450,
    volumeMl: 19.8,
    quarters: [],
    route: 'IM',
    site: null,
    givenAt: NOW,
    milkHours: 72,
    minDryDays: null,
    calvedAt: null,
    meatDays: 28,
    isExtralabel: false,
    classAnswers: {},
    lotNumber: null,
    givenBy: null,
    ...fields,
  };
}
