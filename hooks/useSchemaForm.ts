import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { useAction, type ActionOptions } from "./useAction";

/** A form that is validated by the same schema as the server's input. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  onSubmit: (values: Output) => unknown,
  options?: ActionOptions,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, isBusy, error } = useAction(onSubmit, options);
  return {
    ...form,
    submit: () => void form.handleSubmit((values) => run(values))(),
    isBusy,
    error,
  };
}
