import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { errorText } from '@/i18n/errorText';
import { issueText } from '@/i18n/issueText';

export type Form<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output>;

/** A form that is checked by a schema of the contract, usually an endpoint's `body`. */
export function useForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): Form<Input, Output> {
  return useHookForm({ resolver: zodResolver(schema, { error: issueText }), defaultValues });
}

/** Thrown while saving, to put a translated refusal beside the field that caused it. */
export class FieldError extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** Validates and saves. Anything else that `save` throws becomes the form's `root` error, and the text stays. */
export function submitForm<Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  save: (values: Output) => unknown,
): Promise<unknown> {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      if (error instanceof FieldError) form.setError(error.field as Path<Input>, { message: error.message });
      else form.setError('root', { message: errorText(error) });
    }
  })();
}
