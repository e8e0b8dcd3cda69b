// Submitting a form: a refusal lands beside the field it names, and anything else above the form.
import { useRef } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../api/errors';
import { haptic } from '../../services/haptics';
import { errorText } from '../../utils/errorText';

export interface Submission {
  onSave: () => void;
  saving: boolean;
  dirty: boolean;
  error: string | undefined;
}

/** The result spreads onto an EditorSheet. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): Submission {
  const { isSubmitting, isDirty, errors } = form.formState;
  // A second press can come before the first has been drawn as busy.
  const running = useRef(false);
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const known = field && get(form.getValues(), field) !== undefined;
      form.setError(known ? (field as FieldPath<Values>) : 'root', { message: errorText(error) });
      haptic('error');
    }
  });
  return {
    onSave: () => {
      if (running.current) return;
      running.current = true;
      submit().finally(() => {
        running.current = false;
      });
    },
    saving: isSubmitting,
    dirty: isDirty,
    error: errors.root?.message,
  };
}
