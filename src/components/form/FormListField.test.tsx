import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Formik } from 'formik';
import { answerDialog } from '../../../test/helpers/answerDialog';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { FormListField } from './FormListField';
import { FormTextField } from './FormTextField';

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
  await fireEventAsync.press(screen.getByRole('button', { name: 'Үг 1: хасах' }));
}

test('removes a blank card without a question', async () => {
  await removeWord('');
  expect(screen.queryByText('Үг 1')).toBeNull();
});

test('keeps a filled card when the user declines to remove it', async () => {
  await removeWord('Hallo');
  await answerDialog('Болих');
  expect(screen.getByDisplayValue('Hallo')).toBeOnTheScreen();
});

test('removes a filled card after a confirmation', async () => {
  await removeWord('Hallo');
  await answerDialog('Устгах');
  await waitFor(() => expect(screen.queryByText('Үг 1')).toBeNull());
});
