import { AppError } from '@garaa/domain/common/errors';
import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { SAMPLE_AUDIO_FILE } from '../../../dev/fakes/FakeAudioFilePicker';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { AudioUploadField } from './AudioUploadField';

jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('../../context/CurrentUserContext', () => ({ useCurrentUser: () => ({ id: 'oyun' }) }));

const FOCUSED_SCREEN = { isFocused: () => true, addListener: () => () => undefined };

function failUpload(errorCode) {
  const { services } = renderWithProviders(
    <NavigationContext value={FOCUSED_SCREEN}>
      <Formik initialValues={{ audioKey: '' }} onSubmit={jest.fn()}>
        <AudioUploadField name="audioKey" label="Бичлэг" />
      </Formik>
    </NavigationContext>,
  );
  services.mediaStore.uploadError = new AppError(errorCode, 'Upload failed');
  fireEvent.press(screen.getByRole('button', { name: 'Бичлэг оруулах' }));
  return services;
}

test('sends the picked clip again after an interrupted upload', async () => {
  const { audioFilePicker, mediaStore } = failUpload('unavailable');
  await screen.findByText(/Сервертэй холбогдож чадсангүй/);
  mediaStore.uploadError = null;
  audioFilePicker.result = null;

  fireEvent.press(screen.getByRole('button', { name: 'Дахин илгээх' }));

  await screen.findByRole('button', { name: 'Бичлэг солих' });
  expect([...mediaStore.files.values()]).toEqual([SAMPLE_AUDIO_FILE]);
});

test('offers no retry of a clip that the server refused', async () => {
  failUpload('audio_unsupported');

  await screen.findByText('MP3 эсвэл M4A бичлэг сонгоно уу.');

  expect(screen.queryByRole('button', { name: 'Дахин илгээх' })).toBeNull();
});
