import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useConfirmRemoval } from './useConfirmRemoval';
import { useFormField } from './useFormField';

interface FormListFieldProps<Item> extends FieldLabelProps {
  name: string;
  /** The name of one row; its number is appended. */
  itemLabel: string;
  addLabel: string;
  createItem: () => Item;
  /**
   * `itemName` is the row's path, such as `words.0`, and `rowLabel` its numbered label. `isAdded`
   * marks the row that the add button made last, for `autoFocus`.
   */
  renderItem: (itemName: string, index: number, rowLabel: string, isAdded: boolean) => ReactNode;
  maxCount?: number;
  /** One field a row beside a remove button, without a card or reordering. */
  isCompact?: boolean;
}

export function FormListField<Item>({
  name,
  itemLabel,
  addLabel,
  createItem,
  renderItem,
  maxCount = Infinity,
  isCompact,
  ...frameProps
}: FormListFieldProps<Item>): ReactElement {
  const { t } = useTranslation();
  const confirmRemoval = useConfirmRemoval();
  const { value: items, error, setValue } = useFormField<Item[]>(name);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addItem(): void {
    setAddedIndex(items.length);
    setValue([...items, createItem()]);
  }

  function moveItem(fromIndex: number, toIndex: number): void {
    const nextItems = [...items];
    nextItems.splice(toIndex, 0, ...nextItems.splice(fromIndex, 1));
    setValue(nextItems);
  }

  async function removeItem(index: number, label: string): Promise<void> {
    const isFilledCard =
      !isCompact && JSON.stringify(items[index]) !== JSON.stringify(createItem());
    if (isFilledCard && !(await confirmRemoval(label))) return;
    setValue(items.filter((_, itemIndex) => itemIndex !== index));
  }

  function renderRow(index: number): ReactElement {
    const label = `${itemLabel} ${index + 1}`;
    const fields = renderItem(`${name}.${index}`, index, label, index === addedIndex);
    const removeButton = (
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={t('common.form.removeRow', { label })}
        onPress={() => void removeItem(index, label)}
      />
    );
    if (isCompact) {
      return (
        <Row key={index} gap="xs" align="flex-start">
          <Column flex>{fields}</Column>
          {removeButton}
        </Row>
      );
    }
    return (
      <Card key={index} gap="md">
        <Row gap="none" style={{ marginVertical: -8, marginRight: -8 }}>
          <AppText variant="subheading" flex>
            {label}
          </AppText>
          <IconButton
            icon="arrow-up"
            accessibilityLabel={t('common.form.moveUp', { label })}
            isDisabled={index === 0}
            onPress={() => moveItem(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            accessibilityLabel={t('common.form.moveDown', { label })}
            isDisabled={index === items.length - 1}
            onPress={() => moveItem(index, index + 1)}
          />
          {removeButton}
        </Row>
        {fields}
      </Card>
    );
  }

  return (
    <FieldFrame {...frameProps} error={error}>
      <Column>
        {items.map((_, index) => renderRow(index))}
        {items.length < maxCount && (
          <Button variant="tonal" size="small" icon="plus" label={addLabel} onPress={addItem} />
        )}
      </Column>
    </FieldFrame>
  );
}
