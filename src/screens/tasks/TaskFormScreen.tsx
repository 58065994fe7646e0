import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { ButtonField } from '@/components/form/ButtonField';
import { InstantField } from '@/components/form/DateFields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useValidatedForm } from '@/components/form/useValidatedForm';
import { getTaskFormValues, taskFormSchema, type TaskInput } from '@/domain/forms/taskForm';
import type { ListedTask } from '@/domain/task';
import { useDeleteTaskMutation, useSaveTaskMutation, useTaskQuery } from '@/hooks/tasks';
import type { StackScreenProps } from '@/navigation/types';
import { useNow } from '@/services/NowContext';

import { AnimalPickerSheet } from '../herd/AnimalPickerSheet';

const MAX_TITLE_LENGTH = 200;

function TaskForm({ original }: { original: ListedTask | null }): ReactNode {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const saveTask = useSaveTaskMutation();
  const deleteTask = useDeleteTaskMutation();
  const [isPickingAnimal, setIsPickingAnimal] = useState(false);
  const form = useValidatedForm(getTaskFormValues(original, useNow()), () => taskFormSchema);

  async function handleSave(input: TaskInput): Promise<void> {
    await saveTask(input, original?.id);
    form.leaveForm();
    showSnackbar('Task saved');
  }

  async function handleDelete({ id, title }: ListedTask): Promise<void> {
    if (
      !(await requestConfirmation({
        title: 'Delete this task?',
        message: `“${title}” is removed. It can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    await deleteTask(id);
    form.leaveForm();
    showSnackbar('Task deleted');
  }

  return (
    <FormScreen
      form={form}
      title={original ? 'Edit task' : 'New task'}
      actions={
        original && (
          <IconButton
            icon="trash-can-outline"
            label="Delete task"
            onPress={() => handleDelete(original)}
          />
        )
      }
      footer={<Button label="Save" onPress={() => form.submitForm(handleSave)} />}
    >
      <TextField
        label="Task"
        placeholder="What needs doing?"
        autoCorrect
        maxLength={MAX_TITLE_LENGTH}
        {...form.bindField('title')}
      />
      <InstantField label="Due" allowsFuture {...form.bindField('dueAt')} />
      <ButtonField
        label="Animal"
        text={form.values.animal?.tag ?? ''}
        onPress={() => setIsPickingAnimal(true)}
        onClear={() => form.setValues({ animal: null })}
      />
      {isPickingAnimal && (
        <AnimalPickerSheet
          title="Choose an animal"
          onSelect={({ id, tag }) => form.setValues({ animal: { id, tag } })}
          onDismiss={() => setIsPickingAnimal(false)}
        />
      )}
    </FormScreen>
  );
}

function EditTaskForm({ taskId }: { taskId: string }): ReactNode {
  const query = useTaskQuery(taskId);
  return (
    <ScreenLoader title="Edit task" query={query}>
      {(task) => <TaskForm original={task} />}
    </ScreenLoader>
  );
}

export function TaskFormScreen({ route: { params } }: StackScreenProps<'TaskForm'>): ReactNode {
  return params.taskId ? <EditTaskForm taskId={params.taskId} /> : <TaskForm original={null} />;
}
