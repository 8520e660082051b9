import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';

interface AnswerFieldProps extends Omit<TextFieldProps, 'label' | 'onChangeText' | 'maxLength'> {
  lengthLimit: number;
  onChangeText: (text: string) => void;
}

/** A field with none of the keyboard's help: spelling is part of the test. */
export function AnswerField({
  lengthLimit,
  onChangeText,
  ...fieldProps
}: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRefused, setIsRefused] = useState(false);

  function changeText(text: string): void {
    setIsRefused(text.length > lengthLimit);
    if (text.length <= lengthLimit) onChangeText(text);
  }

  return (
    <TextField
      label={t('exams.answer.label')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...fieldProps}
      error={isRefused ? t('common.form.tooLong', { limit: lengthLimit }) : fieldProps.error}
      onChangeText={changeText}
    />
  );
}
