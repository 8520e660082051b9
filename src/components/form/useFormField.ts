import { useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Present once the field was left or the form submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

/** Binds a control to the enclosing form. `name` is a dotted path, such as `options.0.text`. */
export function useFormField<Value>(name: string): FormField<Value> {
  const form = useFormikContext<Record<string, string>>();
  const { value, touched } = form.getFieldMeta<Value>(name);
  return {
    value,
    error: touched || form.submitCount > 0 ? form.errors[name] : undefined,
    setValue: (nextValue) => void form.setFieldValue(name, nextValue),
    markTouched: () => void form.setFieldTouched(name),
  };
}
