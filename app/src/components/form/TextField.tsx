import { createContext, useContext, useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Field, type FieldProps } from './Field';
import type { Form } from './useForm';

/** What Enter does in the one-line fields of a form. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

interface Props<Values extends FieldValues, Output>
  extends FieldProps, Omit<InputProps, 'defaultValue' | 'onChangeText'> {
  form: Form<Values, Output>;
  name: Path<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  error,
  ...input
}: Props<Values, Output>): ReactElement {
  const submit = useContext(SubmitContext);
  const {
    field: { ref, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const text = String(form.getValues(name) ?? '');
  const message = fieldState.error?.message ?? error;

  // The input is replaced when code sets the value, and never while someone types.
  const [shown, setShown] = useState({ text, version: 0 });
  if (text !== shown.text) setShown({ text, version: shown.version + 1 });

  return (
    <Field label={label} hint={hint} error={message}>
      <Input
        key={shown.version}
        aria-label={label}
        submitBehavior={input.multiline ? 'newline' : 'submit'}
        onSubmitEditing={input.multiline ? undefined : submit}
        {...input}
        ref={ref}
        defaultValue={text}
        invalid={message !== undefined}
        onBlur={onBlur}
        onChangeText={(typed) => {
          setShown(({ version }) => ({ text: typed, version }));
          onChange(typed);
        }}
      />
    </Field>
  );
}
