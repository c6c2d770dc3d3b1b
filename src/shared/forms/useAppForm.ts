import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

import type { ErrorReason } from '@domain/errors';

import { useAction } from '../data';
import { getErrorReason } from '../errors';

export interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The server's refusals that belong under a field. Any other failure is a toast. */
  errorFields?: Partial<Record<ErrorReason, Path<NoInfer<Input>>>>;
  onSubmit: (values: Output) => Promise<unknown>;
}

/** A form that validates with a domain schema, submits once at a time and keeps its input on failure. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  errorFields,
  onSubmit,
}: AppFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      const reason = getErrorReason(error);
      const fieldName = errorFields?.[reason];
      if (!fieldName) throw error;
      form.setError(fieldName, { message: reason }, { shouldFocus: true });
    }
  }

  const submission = useAction(() => form.handleSubmit(submitValues)());
  const { isDirty, isSubmitSuccessful } = form.formState;

  return {
    ...form,
    submit: submission.run,
    isSubmitting: submission.isRunning,
    hasUnsavedChanges: isDirty && !submission.isRunning && !isSubmitSuccessful,
  };
}
