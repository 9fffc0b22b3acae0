import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet, type SheetHandle } from '../Sheet';
import { confirmDiscard } from './confirmDiscard';
import { SubmitContext } from './TextField';
import { submitForm, type Form } from './useForm';

interface Props<Values extends FieldValues, Output, Result> {
  title: string;
  form: Form<Values, Output>;
  submitLabel: string;
  destructive?: boolean;
  /** Saves. If it throws, the sheet stays open and says why. */
  onSubmit: (values: Output) => Result | Promise<Result>;
  /** Runs after a save, once the sheet has gone: the place to navigate. */
  onDone?: (result: Result) => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output, Result>({
  title,
  form,
  submitLabel,
  destructive,
  onSubmit,
  onDone,
  onClose,
  children,
}: Props<Values, Output, Result>): ReactElement {
  const sheet = useRef<SheetHandle>(null);
  // True from the first press on, and still while the sheet slides away, so that nothing is saved twice.
  const taken = useRef(false);
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });

  function submit(): void {
    void submitForm(form, async (values) => {
      if (taken.current) return;
      taken.current = true;
      try {
        const result = await onSubmit(values);
        sheet.current?.close(() => onDone?.(result));
      } catch (error) {
        taken.current = false;
        throw error;
      }
    });
  }

  return (
    <Sheet
      ref={sheet}
      title={title}
      onClose={onClose}
      canDismiss={() => !isDirty || confirmDiscard()}
      footer={
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={submitLabel}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <SubmitContext value={submit}>{children}</SubmitContext>
      {errors.root?.message ? <Notice tone="error" text={errors.root.message} /> : null}
    </Sheet>
  );
}
