import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import { useRef } from 'react';
import type { z } from 'zod';
import { getErrorMessage } from '../../i18n';
import { validateValues } from './validation';

interface ZodFormOptions<Values, Parsed> {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** A rejection keeps the input and becomes the form's `status` message. */
  onSubmit: (parsed: Parsed) => unknown;
}

export type ZodForm<Values> = FormikContextType<Values>;

export function useZodForm<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  onSubmit,
}: ZodFormOptions<Values, Parsed>): ZodForm<Values> {
  // Formik itself accepts a second submission while the first is pending.
  const submissionRef = useRef<Promise<void> | null>(null);

  return useFormik<Values>({
    initialValues,
    validate: (values) => validateValues(schema, values),
    onSubmit: (values, { resetForm, setStatus }) => {
      async function submitValues(): Promise<void> {
        setStatus(undefined);
        try {
          await onSubmit(schema.parse(values));
          // The saved values become the baseline, so leaving no longer asks to discard.
          resetForm({ values });
        } catch (error) {
          setStatus(getErrorMessage(error));
        }
      }
      submissionRef.current ??= submitValues().finally(() => {
        submissionRef.current = null;
      });
      return submissionRef.current;
    },
  });
}
