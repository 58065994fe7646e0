import type { ReactNode } from 'react';

import { CheckCircle } from '@/components/CheckCircle';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import type { PressHandler } from '@/components/feedback/FeedbackContext';
import { getTaskSubject, getTaskTitle, type ListedTask } from '@/domain/task';
import { joinDetails } from '@/domain/text';

interface Props {
  task: ListedTask;
  /** When it is due, or when it was completed. */
  timeText: string | null;
  trailing?: ReactNode;
  /** Without it, the checkbox is disabled. */
  onToggle?: PressHandler;
  onPress?: PressHandler;
}

export function TaskRow({ task, timeText, onToggle, ...props }: Props): ReactNode {
  const title = getTaskTitle(task);
  const isCompleted = task.completedAt !== null;
  return (
    <Row gap="none">
      <Touchable
        role="checkbox"
        aria-label={`Done: ${title}`}
        aria-checked={isCompleted}
        disabled={!onToggle}
        onPress={() => onToggle?.()}
      >
        <CheckCircle isChecked={isCompleted} />
      </Touchable>
      <Column fill>
        <ListRow
          title={title}
          subtitle={joinDetails([timeText, getTaskSubject(task), task.penGroup])}
          {...props}
        />
      </Column>
    </Row>
  );
}
