import { fireEventAsync, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { FormListField } from './FormListField';
import { FormTextField } from './FormTextField';

async function pressButton(name: string) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

async function removeWord(text: string) {
  renderWithProviders(
    <Formik initialValues={{ words: [{ text }] }} onSubmit={jest.fn()}>
      <FormListField
        name="words"
        label="Үгс"
        itemLabel="Үг"
        addLabel="Үг нэмэх"
        createItem={() => ({ text: '' })}
        renderItem={(name) => <FormTextField name={`${name}.text`} label="Бичвэр" />}
      />
    </Formik>,
  );
  await pressButton('Үг 1: хасах');
}

test('removes a blank card without a question', async () => {
  await removeWord('');
  expect(screen.queryByText('Үг 1')).toBeNull();
});

test('keeps a filled card when the user declines to remove it', async () => {
  await removeWord('Hallo');
  await pressButton('Болих');
  expect(screen.getByDisplayValue('Hallo')).toBeOnTheScreen();
});

test('removes a filled card after a confirmation', async () => {
  await removeWord('Hallo');
  await pressButton('Устгах');
  expect(screen.queryByText('Үг 1')).toBeNull();
});
