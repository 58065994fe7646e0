import type { ReactNode } from 'react';

import { createTextOptions, OptionSheet } from '@/components/OptionSheet';
import { ReadFailure } from '@/components/ScreenLoader';
import { Sheet } from '@/components/Sheet';
import { MAX_NAME_LENGTH, resolvePen, UNASSIGNED_PEN } from '@/domain/animal';
import { sortNaturally } from '@/domain/text';
import { usePensQuery } from '@/hooks/animals';

interface Props {
  title: string;
  onSelect: (pen: string) => void | Promise<unknown>;
  onDismiss: () => void;
}

/** Pick a pen or type a new one. */
export function PenSheet({ onSelect, ...props }: Props): ReactNode {
  const { data: pens, isError, refetch } = usePensQuery();
  if (isError)
    return (
      <Sheet {...props}>
        <ReadFailure onRetry={() => refetch()} />
      </Sheet>
    );
  return (
    pens && (
      <OptionSheet
        {...props}
        searchLabel="Search or type a new pen"
        options={createTextOptions([...sortNaturally(pens, (pen) => pen), UNASSIGNED_PEN])}
        maxLength={MAX_NAME_LENGTH}
        onSelect={({ label }) => onSelect(resolvePen(label, pens))}
      />
    )
  );
}
