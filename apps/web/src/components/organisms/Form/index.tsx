import { Stack } from '@mantine/core';
import type { ReactNode, SubmitEvent } from 'react';
import {
  type FieldValues,
  FormProvider,
  type Path,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { InlineRefusal } from '@/components/molecules';
import { CallFailed } from '@/data/client';

export type FormProps<Values extends FieldValues, Body, Answer> = {
  form: UseFormReturn<Values, unknown, Body>;
  write: { isPending: boolean; mutateAsync: (body: NoInfer<Body>) => Promise<Answer> };
  onDone?: (answer: Answer) => void;
  children: ReactNode;
};

function reveal(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}

/** Sends valid values. A refusal shows under the field that it names, or else above `actions`. */
export function Form<Values extends FieldValues, Body, Answer>({
  form,
  write,
  onDone,
  actions,
  children,
}: FormProps<Values, Body, Answer> & { actions: ReactNode }): ReactNode {
  const { errors } = useFormState({ control: form.control });

  function showFault(name: string, message: string): void {
    form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  }

  function showRefusal(error: Error, { elements }: HTMLFormElement): void {
    const faults = Object.entries((error instanceof CallFailed && error.refusal.fields) || {});
    const inSight = faults.filter(([name]) => elements.namedItem(name));
    for (const [name, message] of inSight) showFault(name, message);
    if (inSight.length === 0 || inSight.length < faults.length) {
      form.setError('root.server', { message: error.message });
    }
  }

  function submit(event: SubmitEvent<HTMLFormElement>): void {
    // React passes a dialog's submit on to a form that the dialog was opened from.
    event.stopPropagation();
    event.preventDefault();
    const element = event.currentTarget;

    // A date that is half typed reads as empty, and saving it would erase the one on file.
    const unfinished = [...element.querySelectorAll('input')].find(
      ({ validity }) => validity.badInput,
    );
    if (unfinished) return showFault(unfinished.name, `Enter a whole, real ${unfinished.type}`);

    void form.handleSubmit((body) =>
      write.mutateAsync(body).then(onDone, (error: Error) => showRefusal(error, element)),
    )();
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        <Stack>
          {children}
          {errors.root?.server && (
            <div ref={reveal}>
              <InlineRefusal error={errors.root.server} />
            </div>
          )}
          {actions}
        </Stack>
      </form>
    </FormProvider>
  );
}
