import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';

import { useServices } from '@/services/ServicesContext';

import { useFeedback } from '../feedback/FeedbackContext';

type FieldName<Values> = keyof Values & Path<Values>;

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** The part of a form that a group of fields needs. */
export interface FormFields<Values> {
  values: Values;
  bindField: <Name extends FieldName<Values>>(name: Name) => FieldBinding<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
}

export interface ValidatedForm<Values, Output> extends FormFields<Values> {
  submitCount: number;
  resetCount: number;
  /** Validates, then calls save. A call is ignored while another is pending and after leaveForm. */
  submitForm: (save: (output: Output) => Promise<void>) => Promise<void>;
  setFieldError: (name: FieldName<Values>, message: string) => void;
  resetForm: (values: Values) => void;
  /** Navigates without asking to discard the edits. Goes back by default. */
  leaveForm: (navigate?: () => void) => void;
}

/** The state of a screen's form. Leaving the screen with unsaved edits asks first. */
export function useValidatedForm<Values extends FieldValues, Output>(
  initialValues: Values,
  createSchema: (now: number, values: Values) => z.ZodType<Output>,
): ValidatedForm<Values, Output> {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { requestConfirmation } = useFeedback();
  const isSubmittingRef = useRef(false);
  const hasLeftRef = useRef(false);
  const [resetCount, setResetCount] = useState(0);

  const form = useForm<Values, unknown, Output>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: (values, context, options) =>
      zodResolver(createSchema(clock.getNow(), values) as z.ZodType<Output, Values>)(
        values,
        context,
        options,
      ),
  });
  const values = useWatch({ control: form.control }) as Values;
  const formState = useFormState({ control: form.control });
  const { errors, isDirty, submitCount } = formState;

  usePreventRemove(isDirty, ({ data }) => {
    if (hasLeftRef.current) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  function setValues(changes: object): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as Path<Values>, value as never, { shouldDirty: true });
    }
    // One field can settle another's error, so the whole form is validated again.
    if (Object.keys(errors).length > 0) void form.trigger();
  }

  return {
    values,
    submitCount,
    resetCount,
    setValues,
    bindField: (name) => ({
      value: values[name],
      onChange: (value) => setValues({ [name]: value }),
      error: form.getFieldState(name, formState).error?.message,
    }),
    submitForm: async (save) => {
      if (isSubmittingRef.current || hasLeftRef.current) return;
      isSubmittingRef.current = true;
      await form
        .handleSubmit(save)()
        .finally(() => {
          isSubmittingRef.current = false;
        });
    },
    setFieldError: (name, message) => form.setError(name, { message }),
    resetForm: (nextValues) => {
      form.reset(nextValues);
      setResetCount(resetCount + 1);
    },
    leaveForm: (navigate) => {
      hasLeftRef.current = true;
      if (navigate) navigate();
      else navigation.goBack();
    },
  };
}
