// Submitting a form: a refusal lands beside the field it names, and anything else above the form.
import { useRef } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../api/errors';
import { newId } from '../../api/network';
import { createSignal } from '../../realtime/timing';
import { haptic } from '../../services/haptics';
import { errorText } from '../../utils/errorText';

/** Tells of each refused save, since a second one changes nothing that a field could notice. */
export const refusedSaves = createSignal<[]>();

/** The field that holds what a refusal names: `options` for `options.3`, where the form has them as one text. */
function fieldAtFault(values: FieldValues, path = ''): string {
  const steps = path.split('.');
  const paths = steps.map((_, index) => steps.slice(0, index + 1).join('.'));
  const field = paths.find((start) => typeof get(values, start) !== 'object') ?? path;
  return get(values, field) === undefined ? 'root' : field;
}

export interface Submission {
  onSave: () => void;
  saving: boolean;
  dirty: boolean;
  error: string | undefined;
}

/**
 * The result spreads onto an EditorSheet. `client_id` stays the same until a save succeeds, so a create that
 * passes it on makes one record, however often its answer is lost.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output, once: { client_id: string }) => unknown,
): Submission {
  const { isSubmitting, isDirty, errors } = form.formState;
  // A second press can come before the first has been drawn as busy.
  const running = useRef(false);
  const clientId = useRef<string>(undefined);
  const submit = form.handleSubmit(
    async (values) => {
      try {
        clientId.current ??= newId();
        await save(values, { client_id: clientId.current });
        clientId.current = undefined;
      } catch (error) {
        const field = fieldAtFault(form.getValues(), error instanceof ApiError ? error.field : undefined);
        form.setError(field as FieldPath<Values>, { message: errorText(error) });
        haptic('error');
        refusedSaves.emit();
      }
    },
    () => refusedSaves.emit(),
  );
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
