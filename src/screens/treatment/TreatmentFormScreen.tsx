import type { ReactNode } from 'react';

import { MissingRecordScreen, ScreenLoader } from '@/components/ScreenLoader';
import { type DosingData, useDosingQuery } from '@/hooks/treatments';
import type { StackScreenProps } from '@/navigation/types';

import { EditTreatmentForm } from './EditTreatmentForm';
import { NewTreatmentForm } from './NewTreatmentForm';

const TITLE = 'Treatment';

export function TreatmentFormScreen({
  route: { params },
}: StackScreenProps<'TreatmentForm'>): ReactNode {
  const query = useDosingQuery(params.animalIds);

  function renderForm(data: DosingData): ReactNode {
    if (!params.editedTreatmentId) return <NewTreatmentForm data={data} params={params} />;
    const [patient] = data.patients;
    const original = patient?.treatments.find(({ id }) => id === params.editedTreatmentId);
    return patient && original ? (
      <EditTreatmentForm data={data} animal={patient.animal} original={original} />
    ) : (
      <MissingRecordScreen title={TITLE} />
    );
  }

  return (
    <ScreenLoader title={TITLE} query={query}>
      {renderForm}
    </ScreenLoader>
  );
}
