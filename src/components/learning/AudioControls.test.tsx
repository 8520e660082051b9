import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { AudioControls } from './AudioControls';

const FOCUSED_SCREEN = { isFocused: () => true, addListener: () => () => undefined };

function getPlayer() {
  return screen.getByTestId('audio-player');
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  renderWithProviders(
    <NavigationContext value={FOCUSED_SCREEN}>
      <AudioControls audioKey="clip" />
    </NavigationContext>,
  );
  fireEvent(getPlayer(), 'load', 75);
});

test('stops a rewind at the start of the clip', () => {
  fireEvent(getPlayer(), 'progress', 4);

  pressButton('10 секунд ухраах');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 / 1:15' });
});

test('plays from the start after the clip has ended', () => {
  fireEvent(getPlayer(), 'progress', 75);
  fireEvent(getPlayer(), 'end');

  pressButton('Тоглуулах');

  expect(getPlayer()).toBeBusy();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 / 1:15' });
});

test('pauses when the playback is interrupted', () => {
  pressButton('Тоглуулах');

  fireEvent(getPlayer(), 'interrupt');

  expect(getPlayer()).not.toBeBusy();
});

test('slows the clip down with the first press of the speed button', () => {
  pressButton('Хурд: 1×');

  expect(getPlayer()).toHaveAccessibilityValue({ now: 0.75 });
});

test('loads the clip again on a retry after an error', () => {
  fireEvent(getPlayer(), 'error');

  pressButton('Дахин оролдох');

  expect(getPlayer()).toBeOnTheScreen();
});
