import { getBackoffMs } from '@garaa/domain/common/async';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderWithProviders } from '../../test/helpers/renderWithProviders';
import { MediaImage } from './MediaImage';

const getImage = () => screen.UNSAFE_getByType(Image).instance;

beforeEach(() => {
  jest.useFakeTimers();
  renderWithProviders(<MediaImage mediaKey="user_post_photo" accessibilityLabel="Зураг" />);
});

afterEach(() => jest.useRealTimers());

test('loads a photo again after its download fails', () => {
  const failedImage = getImage();
  fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'status=502' });
  act(() => jest.advanceTimersByTime(getBackoffMs(1)));

  expect(getImage() === failedImage).toBe(false);
});

test('does not reload a photo that has not failed', () => {
  const image = getImage();
  act(() => jest.advanceTimersByTime(getBackoffMs(1)));

  expect(getImage() === image).toBe(true);
});
