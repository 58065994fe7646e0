import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { usePrintDoNotShipListMutation } from '@/hooks/files';

import { PenScopeField } from './PenScopeField';
import { SharePdfButton } from './SharePdfButton';

export function PrintDoNotShipScreen(): ReactNode {
  const [pens, setPens] = useState<string[]>([]);
  const printList = usePrintDoNotShipListMutation();
  return (
    <ScrollScreen
      title="Do-not-ship list"
      subtitle="PDF for the parlor wall"
      footer={<SharePdfButton onPress={() => printList(pens)} />}
    >
      <PenScopeField value={pens} onChange={setPens} />
      <Notice
        tone="warning"
        message="A printed list is right only until the next dose. Print it again after you treat."
      />
    </ScrollScreen>
  );
}
