import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';

export type FieldProps<Values extends FieldValues> = {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
};

/** The props that bind a Mantine input to one value of a form. */
export function useField<Values extends FieldValues>(
  binding: FieldProps<Values>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController(binding);
  return { ...field, error: fieldState.error?.message };
}
