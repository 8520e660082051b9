import type { Item } from '@garaa/domain/exams/items';
import type { PaperGroup } from '@garaa/domain/exams/paper';
import type { ReactElement } from 'react';
import type { SessionStore } from '../../../queries/exams/sessionStore';
import { OptionList } from '../components/OptionList';
import { listOptions } from '../components/options';
import { SentenceBuilder } from './SentenceBuilder';
import { SpeakingTask } from './SpeakingTask';
import { TypedAnswer } from './TypedAnswer';
import { WritingAnswer } from './WritingAnswer';

interface AnswerInputProps {
  store: SessionStore;
  item: Item<PaperGroup>;
  answer: string;
  /** The keyboard's return key was pressed. */
  onSubmit: () => void;
}

export function AnswerInput({ store, item, answer, onSubmit }: AnswerInputProps): ReactElement {
  const { id: itemId, question } = item;
  const answerProps = {
    answer,
    onChange: (nextAnswer: string) =>
      store.dispatch({ type: 'setAnswer', itemId, answer: nextAnswer }),
  };
  switch (question.type) {
    case 'choice':
    case 'matching':
    case 'trueFalseNotGiven':
      return <OptionList {...answerProps} options={listOptions(item)} />;
    case 'text':
    case 'number':
    case 'wordCompletion':
      return <TypedAnswer {...answerProps} question={question} onSubmit={onSubmit} />;
    case 'sentenceBuilding':
      return <SentenceBuilder {...answerProps} question={question} />;
    case 'writing':
      return (
        <WritingAnswer
          key={itemId}
          {...answerProps}
          store={store}
          itemId={itemId}
          question={question}
        />
      );
    case 'speaking':
      return <SpeakingTask store={store} itemId={itemId} question={question} />;
  }
}
