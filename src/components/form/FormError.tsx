import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

/** Why the last submission failed: invalid fields or a rejected `onSubmit`. */
export function FormError(): ReactElement | null {
  const { t } = useTranslation();
  const { errors, isValid, status, submitCount } = useFormikContext<Record<string, string>>();
  if (submitCount > 0 && !isValid)
    return <Banner tone="red" message={errors[''] ?? t('common.form.hasErrors')} />;
  return typeof status === 'string' ? <Banner tone="red" message={status} /> : null;
}
