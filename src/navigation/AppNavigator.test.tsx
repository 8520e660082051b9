import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { FakeSystemActions } from '../../dev/fakes/FakeSystemActions';
import { ServicesContext } from '../context/ServicesContext';
import { AppNavigator } from './AppNavigator';
import { defineRoute } from './defineRoute';

test('starts the iOS back swipe at the edge only', async () => {
  const routes = [defineRoute('Settings', 'settings', () => <Text>Тохиргоо</Text>)];
  render(
    <ServicesContext value={{ systemActions: new FakeSystemActions() }}>
      <AppNavigator routes={routes} />
    </ServicesContext>,
  );
  await screen.findByText('Тохиргоо');

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
});
