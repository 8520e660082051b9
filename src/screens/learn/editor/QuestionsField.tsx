import { MAX_CHOICE_COUNT } from '@garaa/domain/learning/checkQuestion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormListField } from '../../../components/form/FormListField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { CorrectChoiceField } from '../../../components/learning/CorrectChoiceField';
import { BLANK_QUESTION } from './blankItems';
import { ContentTextField } from './ContentTextField';
import { ItemListField } from './ItemListField';

export function QuestionsField({ parentName }: { parentName: string }): ReactElement {
  return (
    <ItemListField
      parentName={parentName}
      listName="questions"
      blankItem={BLANK_QUESTION}
      renderItem={(name) => <QuestionFields name={name} />}
    />
  );
}

function QuestionFields({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { value: choices } = useFormField<string[]>(`${name}.choices`);
  return (
    <>
      <ContentTextField parentName={name} field="prompt" multiline />
      <FormListField
        isCompact
        name={`${name}.choices`}
        label={t('learning.editor.lists.choices.label')}
        itemLabel={t('learning.editor.lists.choices.item')}
        addLabel={t('learning.editor.lists.choices.add')}
        maxCount={MAX_CHOICE_COUNT}
        createItem={() => ''}
        renderItem={(choiceName, _index, label) => (
          <FormTextField
            name={choiceName}
            label={label}
            placeholder={label}
            autoCorrect={false}
            isLabelHidden
          />
        )}
      />
      <CorrectChoiceField name={`${name}.answer`} choices={choices} />
      <ContentTextField parentName={name} field="explanation" multiline />
    </>
  );
}
