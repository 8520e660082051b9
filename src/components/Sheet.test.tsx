import { NavigationContext } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { BackHandler, Platform } from 'react-native';
import { renderWithProviders } from '../../test/helpers/renderWithProviders';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

function renderSheet() {
  const screenEvents = new EventEmitter();
  const navigation = {
    addListener(eventName, listener) {
      screenEvents.on(eventName, listener);
      return () => void screenEvents.off(eventName, listener);
    },
  };
  const onClose = jest.fn();
  renderWithProviders(
    <NavigationContext value={navigation}>
      <Sheet isVisible onClose={onClose}>
        <AppText>Шүүлтүүр</AppText>
      </Sheet>
    </NavigationContext>,
  );
  return { screenEvents, onClose };
}

afterEach(() => jest.restoreAllMocks());

test('closes when another screen covers its own', async () => {
  const { screenEvents, onClose } = renderSheet();
  await screen.findByText('Шүүлтүүр');

  screenEvents.emit('blur');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('takes the Android back button and closes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = renderSheet();
  await screen.findByText('Шүүлтүүр');

  const isHandled = addListener.mock.calls.some(([, pressBack]) => pressBack());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
