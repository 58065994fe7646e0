import type { ReactNode } from 'react';

import { PagedSection } from '@/components/Section';
import type { AnimalRecord } from '@/domain/animalRecord';
import type { TrackedTreatment } from '@/domain/treatment';
import { getWithdrawal } from '@/domain/withdrawal';
import { useNow } from '@/services/NowContext';

import { TreatmentCard } from './TreatmentCard';

interface Props {
  title: string;
  record: AnimalRecord;
  treatments: TrackedTreatment[];
  emptyMessage?: string;
}

export function TreatmentList({ record, treatments, ...section }: Props): ReactNode {
  const withdrawal = getWithdrawal(record.animal, record.treatments, useNow());
  return (
    <PagedSection
      {...section}
      items={treatments}
      renderItem={(treatment) => (
        <TreatmentCard
          key={treatment.id}
          treatment={treatment}
          animal={record.animal}
          withdrawal={withdrawal}
          isLatestOfCourse={
            treatment === record.treatments.find(({ courseId }) => courseId === treatment.courseId)
          }
        />
      )}
    />
  );
}
