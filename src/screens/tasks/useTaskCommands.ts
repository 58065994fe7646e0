import { useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/components/feedback/FeedbackContext';
import { getTaskTitle, type ListedTask } from '@/domain/task';
import { useSetTaskCompletedMutation } from '@/hooks/tasks';
import type { Navigation } from '@/navigation/types';

export interface TaskCommands {
  openTask: (task: ListedTask) => void;
  completeTask: (task: ListedTask) => Promise<void>;
}

export function useTaskCommands(): TaskCommands {
  const navigation = useNavigation<Navigation>();
  const { showDialog, showSnackbar } = useFeedback();
  const setTaskCompleted = useSetTaskCompletedMutation();

  function openTask({ id, animalId, caseId, lastTreatmentId }: ListedTask): void {
    if (caseId) navigation.navigate('CaseDetail', { caseId });
    else if (animalId && lastTreatmentId)
      navigation.navigate('TreatmentForm', {
        animalIds: [animalId],
        repeatedTreatmentId: lastTreatmentId,
      });
    else navigation.navigate('TaskForm', { taskId: id });
  }

  async function markCompleted({ id }: ListedTask, message: string): Promise<void> {
    await setTaskCompleted(id, true);
    showSnackbar(message, () => setTaskCompleted(id, false));
  }

  async function completeTask(task: ListedTask): Promise<void> {
    if (task.source !== 'dose') return markCompleted(task, `Done: ${getTaskTitle(task)}`);
    // A dose that was given but not recorded would end the withdrawal too early.
    const choice = await showDialog({
      title: getTaskTitle(task),
      message: 'The withdrawal runs from the last recorded dose. Record this one if it was given.',
      alternativeLabel: 'Record the dose',
      confirmLabel: 'Skip this dose',
      isDestructive: true,
    });
    if (choice === 'alternative') openTask(task);
    if (choice === 'confirm') await markCompleted(task, 'Dose skipped');
  }

  return { openTask, completeTask };
}
