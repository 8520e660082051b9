import { act, renderHook } from '@testing-library/react-native';
import { createProviders } from '../../test/helpers/renderWithProviders';
import { useThemePreference } from './ThemeContext';

test("applies the chosen theme to the system's own controls", async () => {
  const { wrapper, services } = createProviders();
  const { result } = renderHook(useThemePreference, { wrapper });
  await act(async () => undefined);

  await act(() => result.current.setPreference('dark'));

  expect(services.systemActions.colorScheme).toBe('dark');
});
