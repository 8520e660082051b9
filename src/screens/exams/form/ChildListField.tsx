import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useConfirmRemoval } from '../../../components/form/useConfirmRemoval';
import { useFormField } from '../../../components/form/useFormField';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { joinFacts } from '../../../i18n/joinFacts';

interface ChildListFieldProps<Child> {
  name: string;
  level: 'section' | 'group' | 'question';
  hint?: string;
  maxCount: number;
  createChild: () => Child;
  describeChild: (child: Child) => { title?: string; subtitle: string };
  onOpen: (index: number) => void;
}

/** Rows that each open a page of their own: a test is too large for one. */
export function ChildListField<Child>({
  name,
  level,
  hint,
  maxCount,
  createChild,
  describeChild,
  onOpen,
}: ChildListFieldProps<Child>): ReactElement {
  const { t } = useTranslation();
  const confirmRemoval = useConfirmRemoval();
  const { errors, submitCount } = useFormikContext();
  const { value: children, error, setValue } = useFormField<Child[]>(name);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const getLabel = (index: number): string => `${t(`exams.form.${level}.item`)} ${index + 1}`;

  function hasErrors(index: number): boolean {
    return (
      submitCount > 0 && Object.keys(errors).some((path) => path.startsWith(`${name}.${index}.`))
    );
  }

  function moveChild(fromIndex: number, toIndex: number): void {
    const reordered = [...children];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    setValue(reordered);
  }

  async function removeChild(index: number): Promise<void> {
    const isConfirmed = await confirmRemoval(getLabel(index));
    if (isConfirmed) setValue(children.filter((_, childIndex) => childIndex !== index));
  }

  function renderMenu(index: number): ReactElement {
    const moves = [
      { label: t('exams.form.moveUp'), icon: 'arrow-up', toIndex: index - 1 },
      { label: t('exams.form.moveDown'), icon: 'arrow-down', toIndex: index + 1 },
    ] as const;
    return (
      <ActionSheet
        isVisible
        onClose={() => setMenuIndex(null)}
        title={getLabel(index)}
        actions={[
          ...moves
            .filter(({ toIndex }) => toIndex in children)
            .map(({ label, icon, toIndex }) => ({
              label,
              icon,
              onPress: () => moveChild(index, toIndex),
            })),
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => void removeChild(index),
          },
        ]}
      />
    );
  }

  return (
    <FieldFrame label={t(`exams.form.${level}.list`)} hint={hint} error={error}>
      {children.length > 0 && (
        <ListGroup>
          {children.map(describeChild).map(({ title, subtitle }, index) => (
            <ListRow
              key={index}
              leading={
                <IconTile text={String(index + 1)} tone={hasErrors(index) ? 'red' : 'blue'} />
              }
              title={title || getLabel(index)}
              subtitle={joinFacts(hasErrors(index) && t('exams.form.hasErrors'), subtitle)}
              onPress={() => onOpen(index)}
              action={
                <IconButton
                  icon="dots-vertical"
                  accessibilityLabel={t('exams.form.rowActions', { label: getLabel(index) })}
                  onPress={() => setMenuIndex(index)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {children.length < maxCount && (
        <Button
          variant="tonal"
          icon="plus"
          label={t(`exams.form.${level}.add`)}
          onPress={() => {
            setValue([...children, createChild()]);
            onOpen(children.length);
          }}
        />
      )}
      {menuIndex !== null && renderMenu(menuIndex)}
    </FieldFrame>
  );
}
