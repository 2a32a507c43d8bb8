import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';

import { ApiError } from '@/services/http';
import { getErrorText } from '@/utils/errors';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** The last failure, unless it belongs to a field and is shown there. */
  error: unknown;
}

/** A form that sends its values to the server. A failure keeps what was typed. */
export function useSubmittedForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  submitValues: (values: Values) => Promise<unknown>,
) {
  const form = useForm<Values>({ defaultValues });
  const [error, setError] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  const validateAndSubmit = form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (failure) {
      if (failure instanceof ApiError && failure.field && failure.field in values) {
        const fieldError = { message: getErrorText(failure) };
        form.setError(failure.field as Path<Values>, fieldError, { shouldFocus: true });
      } else {
        setError(failure);
      }
    }
  });

  function submit(): void {
    if (isSubmitting) return;
    setError(null);
    void validateAndSubmit();
  }

  const submission: FormSubmission = { submit, isSubmitting, error };
  return { form, submission };
}
