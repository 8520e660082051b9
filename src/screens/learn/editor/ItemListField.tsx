import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { FormListField } from '../../../components/form/FormListField';
import { useFormField } from '../../../components/form/useFormField';

type ListName =
  'sections' | 'examples' | 'words' | 'glossary' | 'pages' | 'transcript' | 'questions';

interface ItemListFieldProps {
  /** The path of the object that holds the list. */
  parentName: string;
  listName: ListName;
  blankItem: object;
  renderItem: (itemName: string) => ReactNode;
}

/** A list of cards, labelled by `listName`. A card shows its own error, such as a duplicate. */
export function ItemListField({
  parentName,
  listName,
  blankItem,
  renderItem,
}: ItemListFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormListField
      name={`${parentName}.${listName}`}
      label={t(`learning.editor.lists.${listName}.label`)}
      itemLabel={t(`learning.editor.lists.${listName}.item`)}
      addLabel={t(`learning.editor.lists.${listName}.add`)}
      createItem={() => blankItem}
      renderItem={(itemName) => (
        <>
          <ItemError name={itemName} />
          {renderItem(itemName)}
        </>
      )}
    />
  );
}

function ItemError({ name }: { name: string }): ReactNode {
  const { error } = useFormField(name);
  return !!error && <Banner tone="red" message={error} />;
}
