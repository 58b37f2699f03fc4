import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useHideToast } from '@/contexts/ToastContext';
import { InvalidInputError } from '@/services/errors';
import { useAction } from './useAction';
import { useConfirmDiscard } from './useConfirmDiscard';

interface FormScreenOptions<Values extends FieldValues, Output, Result> {
  form: UseFormReturn<Values, unknown, Output>;
  saveValues: (values: Output) => Promise<Result>;
  /** Shows the toast and navigates away. */
  onSaved: (result: Result) => void;
}

interface FormScreenController {
  /** Spread these on `FormScreen`. */
  screenProps: {
    isSaving: boolean;
    firstError: string | undefined;
    onSave: () => void;
    onCancel: () => void;
  };
  /** Runs `navigateAway` without the discard confirmation, as after a delete. */
  exitForm: (navigateAway: () => void) => void;
}

/** Saves `form` once, shows service errors on its fields, and confirms a discard. */
export function useFormScreen<Values extends FieldValues, Output, Result>({
  form,
  saveValues,
  onSaved,
}: FormScreenOptions<Values, Output, Result>): FormScreenController {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const hideToast = useHideToast();
  const [pendingExit, setPendingExit] = useState<{
    navigateAway: () => void;
  } | null>(null);
  const { isDirty, errors } = form.formState;

  // An earlier Undo could delete the record that this form edits.
  useEffect(() => hideToast(), [hideToast]);
  usePreventRemove(isDirty && pendingExit === null, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  // `usePreventRemove` uses the flag of the last render, so the exit waits for one.
  useEffect(() => {
    pendingExit?.navigateAway();
  }, [pendingExit]);

  function exitForm(navigateAway: () => void): void {
    setPendingExit({ navigateAway });
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      const result = await saveValues(values);
      exitForm(() => onSaved(result));
    } catch (error) {
      if (!(error instanceof InvalidInputError)) throw error;
      for (const { field, message } of error.issues) {
        if (!(field in form.getValues())) throw error;
        form.setError(field as FieldPath<Values>, { message });
      }
    }
  }

  const [submitForm, isSubmitting] = useAction(() =>
    form.handleSubmit(submitValues)()
  );

  return {
    screenProps: {
      isSaving: isSubmitting || pendingExit !== null,
      firstError: Object.values(errors)[0]?.message?.toString(),
      onSave: submitForm,
      onCancel: navigation.goBack,
    },
    exitForm,
  };
}
