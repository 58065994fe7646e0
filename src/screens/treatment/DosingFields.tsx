import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { findRouteDangers } from '@/domain/dosing/confirmations';

import { DoseFields } from './DoseFields';
import { DoseResult } from './DoseResult';
import { DrugField } from './DrugField';
import { GroupDoseList, GroupTotal } from './GroupDoses';
import { LabelCheckFields } from './LabelCheckFields';
import { RecordFields } from './RecordFields';
import { WithdrawalFields } from './WithdrawalFields';
import type { DosingForm } from './useDosingForm';
import { LabelCard } from '../reference/LabelCard';

export function DosingFields({ dosing }: { dosing: DosingForm }): ReactNode {
  const { assessment } = dosing;
  const { drug, values, doses } = assessment;
  const isGroup = doses.length > 1;
  return (
    <>
      <DrugField dosing={dosing} />
      <DoseFields dosing={dosing} />
      {drug &&
        findRouteDangers(drug, values.route).map((danger) => (
          <Notice key={danger} tone="error" title="Do not use this route" message={danger} />
        ))}
      {assessment.hasMixedLoading && (
        <Notice
          tone="warning"
          message="Only some of these animals have had the loading dose. Treat them as separate groups."
        />
      )}
      {isGroup && <GroupTotal assessment={assessment} />}
      {!isGroup && doses[0] && values.doseUnit !== 'tube/quarter' && (
        <DoseResult assessment={assessment} dose={doses[0]} />
      )}
      {drug && <LabelCard drug={drug} />}
      <LabelCheckFields dosing={dosing} />
      <WithdrawalFields dosing={dosing} />
      <RecordFields dosing={dosing} />
      {isGroup && <GroupDoseList assessment={assessment} />}
    </>
  );
}
