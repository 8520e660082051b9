import { MAX_TYPED_ANSWER_LENGTH } from '@garaa/domain/exams/answers';
import { findNumberError } from '@garaa/domain/exams/numberAnswer';
import type { PaperQuestion } from '@garaa/domain/exams/paperQuestion';
import { countWords } from '@garaa/domain/exams/words';
import type { ReactElement } from 'react';
import type { TextFieldProps } from '../../../components/form/TextField';
import { i18n } from '../../../i18n';
import { AnswerField } from './AnswerField';

type TypedPaperQuestion = Extract<PaperQuestion, { type: 'text' | 'number' | 'wordCompletion' }>;

/** The start of a number, such as `-` or `7/`, is not yet a mistake. */
const UNFINISHED_NUMBER_PATTERN = /^\s*-?(\.|\d+\/)?\s*$/;

function getFieldProps(
  question: TypedPaperQuestion,
  answer: string,
): Pick<TextFieldProps, 'hint' | 'error' | 'keyboardType'> {
  switch (question.type) {
    case 'text': {
      const count = question.wordLimit;
      return {
        keyboardType: 'ascii-capable',
        hint: i18n.t('exams.answer.wordLimit', { count }),
        error:
          countWords(answer) > count ? i18n.t('exams.answer.overWordLimit', { count }) : undefined,
      };
    }
    case 'number': {
      const error = UNFINISHED_NUMBER_PATTERN.test(answer) ? null : findNumberError(answer);
      return {
        keyboardType: 'numbers-and-punctuation',
        hint: i18n.t('exams.answer.numberHint'),
        error: error ? i18n.t(`exams.answer.numberErrors.${error}`) : undefined,
      };
    }
    case 'wordCompletion':
      return {
        keyboardType: 'ascii-capable',
        hint: i18n.t('exams.answer.missingLetters', {
          prefix: question.prefix,
          count: question.missingLetterCount,
        }),
      };
  }
}

interface TypedAnswerProps {
  question: TypedPaperQuestion;
  answer: string;
  onChange: (answer: string) => void;
  onSubmit: () => void;
}

export function TypedAnswer({
  question,
  answer,
  onChange,
  onSubmit,
}: TypedAnswerProps): ReactElement {
  return (
    <AnswerField
      {...getFieldProps(question, answer)}
      lengthLimit={MAX_TYPED_ANSWER_LENGTH}
      value={answer}
      onChangeText={onChange}
      returnKeyType="next"
      // The keyboard stays open for the next gap while a recording plays on.
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}
