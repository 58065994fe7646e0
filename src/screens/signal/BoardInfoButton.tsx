import { MIN_BOARD_REPORT_COUNT } from '@penside/contract';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { type Topic, TopicList } from '@/components/TopicList';

const TOPICS: Topic[] = [
  {
    icon: 'shield-lock-outline',
    title: 'What is sent',
    text: 'A district, a diagnosis from a fixed list, a week and a severity, and only while you contribute. No tag, farm, name or phone identifier goes with it.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Why some diagnoses are missing',
    text: `A diagnosis with fewer than ${MIN_BOARD_REPORT_COUNT} reports in eight weeks is hidden, so that a single case can’t be traced to a farm.`,
  },
  {
    icon: 'trending-up',
    title: 'How to read a trend',
    text: 'This week is compared with the average of the three before: over 20% more is rising, over 20% fewer is falling. “Well above usual” marks a count far outside the last seven weeks.',
  },
  {
    icon: 'help-circle-outline',
    title: 'Reports are unverified',
    text: 'Anyone with the app can send one, and nobody checks the diagnosis. Read the board as a hint.',
  },
  {
    icon: 'bank-outline',
    title: 'It is not a notification',
    text: 'The board does not replace telling the animal health authorities about a reportable disease.',
  },
];

export function BoardInfoButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-outline"
        label="About the board"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="About the board" onDismiss={() => setIsOpen(false)}>
          <TopicList topics={TOPICS} />
        </Sheet>
      )}
    </>
  );
}
