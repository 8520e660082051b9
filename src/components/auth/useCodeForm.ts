import { signInCodeSchema } from '@garaa/domain/auth/signIn';
import { z } from 'zod';
import { isTransientError } from '../../api/core/errors';
import { useZodForm, type ZodForm } from '../form/useZodForm';

const codeFormSchema = z.object({ code: signInCodeSchema });

/** The form of a `CodeField`. A refused code is cleared; one that never arrived stays for a retry. */
export function useCodeForm(
  submitCode: (code: string) => Promise<void>,
): ZodForm<{ code: string }> {
  const form: ZodForm<{ code: string }> = useZodForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) =>
      submitCode(code).catch((error: unknown) => {
        if (!isTransientError(error)) form.resetForm();
        throw error;
      }),
  });
  return form;
}
