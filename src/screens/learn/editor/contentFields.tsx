import type { PlayerKind } from '@garaa/domain/learning/lessonContent';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AudioUploadField } from '../../../components/learning/AudioUploadField';
import {
  BLANK_DEFINITION,
  BLANK_EXAMPLE,
  BLANK_LINE,
  BLANK_PAGE,
  BLANK_SECTION,
  BLANK_WORD,
} from './blankItems';
import { ContentTextField } from './ContentTextField';
import { ItemListField } from './ItemListField';
import { QuestionsField } from './QuestionsField';

const CONTENT_NAME = 'body.content';

function renderExample(name: string): ReactElement {
  return (
    <>
      <ContentTextField parentName={name} field="text" multiline />
      <ContentTextField parentName={name} field="reading" isOptional />
      <ContentTextField parentName={name} field="translation" multiline isOptional />
    </>
  );
}

function renderSection(name: string): ReactElement {
  return (
    <>
      <ContentTextField parentName={name} field="heading" />
      <ContentTextField parentName={name} field="body" multiline />
      <ItemListField
        parentName={name}
        listName="examples"
        blankItem={BLANK_EXAMPLE}
        renderItem={renderExample}
      />
      <ContentTextField parentName={name} field="tip" multiline isOptional />
    </>
  );
}

function renderDefinition(name: string): ReactElement {
  return (
    <>
      <ContentTextField parentName={name} field="word" />
      <ContentTextField parentName={name} field="reading" isOptional />
      <ContentTextField parentName={name} field="meaning" />
    </>
  );
}

function renderWord(name: string): ReactElement {
  return (
    <>
      {renderDefinition(name)}
      <ContentTextField parentName={name} field="example" />
      <ContentTextField parentName={name} field="exampleTranslation" />
    </>
  );
}

function renderPage(name: string): ReactElement {
  return (
    <>
      <ContentTextField parentName={name} field="text" multiline />
      <ContentTextField parentName={name} field="translation" multiline />
      <ItemListField
        parentName={name}
        listName="glossary"
        blankItem={BLANK_DEFINITION}
        renderItem={renderDefinition}
      />
    </>
  );
}

function renderLine(name: string): ReactElement {
  return (
    <>
      <ContentTextField parentName={name} field="speaker" isOptional />
      <ContentTextField parentName={name} field="text" multiline />
      <ContentTextField parentName={name} field="translation" multiline />
    </>
  );
}

function GrammarFields(): ReactElement {
  return (
    <>
      <ItemListField
        parentName={CONTENT_NAME}
        listName="sections"
        blankItem={BLANK_SECTION}
        renderItem={renderSection}
      />
      <QuestionsField parentName={CONTENT_NAME} />
    </>
  );
}

function VocabularyFields(): ReactElement {
  return (
    <ItemListField
      parentName={CONTENT_NAME}
      listName="words"
      blankItem={BLANK_WORD}
      renderItem={renderWord}
    />
  );
}

function ReadingFields(): ReactElement {
  return (
    <ItemListField
      parentName={CONTENT_NAME}
      listName="pages"
      blankItem={BLANK_PAGE}
      renderItem={renderPage}
    />
  );
}

function ListeningFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AudioUploadField name="body.audioKey" label={t('learning.editor.fields.audio')} />
      <ContentTextField parentName={CONTENT_NAME} field="introduction" multiline />
      <QuestionsField parentName={CONTENT_NAME} />
      <ItemListField
        parentName={CONTENT_NAME}
        listName="transcript"
        blankItem={BLANK_LINE}
        renderItem={renderLine}
      />
    </>
  );
}

export const FIELDS_BY_KIND: Record<PlayerKind, ComponentType> = {
  grammar: GrammarFields,
  vocabulary: VocabularyFields,
  reading: ReadingFields,
  listening: ListeningFields,
};
