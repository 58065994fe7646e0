import type { ProtocolNote } from '@penside/contract';
import { DAY_MS } from '@penside/server';

export function createDemoNotes(nowMs: number): ProtocolNote[] {
  return [
    {
      id: 'demo-brd-sampling',
      monographId: 'pneumonia-brd',
      publishedAt: new Date(nowMs - 2 * DAY_MS).toISOString(),
      text: 'Demo note: when several calves in a pen relapse, swab untreated pen mates for culture before changing the first-line drug.',
    },
    {
      id: 'demo-label-check',
      monographId: null,
      publishedAt: new Date(nowMs - 16 * DAY_MS).toISOString(),
      text: 'Demo note: products with the same ingredient can have different withdrawal times. Check the bottle in your hand before recording a dose.',
    },
  ];
}
