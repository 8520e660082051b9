import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { z } from 'zod';
import { darkTheme, lightTheme, type Theme } from '../theme/theme';
import { useServices } from './ServicesContext';

const STORAGE_KEY = 'themePreference';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');
type ThemePreference = z.infer<typeof themePreferenceSchema>;

interface ThemePreferenceState {
  preference: ThemePreference;
  /** Applies at once; rejects if the choice could not be stored. */
  setPreference: (preference: ThemePreference) => Promise<void>;
}

const ThemeContext = createContext<Theme>(lightTheme);
const ThemePreferenceContext = createContext<ThemePreferenceState | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { systemActions } = useServices();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference>('system');

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (storedValue) => setPreference(themePreferenceSchema.parse(storedValue)),
      () => setPreference('system'),
    );
  }, []);

  useEffect(() => systemActions.setColorScheme(preference), [preference, systemActions]);

  const preferenceState = useMemo<ThemePreferenceState>(
    () => ({
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        return AsyncStorage.setItem(STORAGE_KEY, nextPreference);
      },
    }),
    [preference],
  );
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  return (
    <ThemePreferenceContext value={preferenceState}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>
    </ThemePreferenceContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useThemePreference(): ThemePreferenceState {
  const preferenceState = use(ThemePreferenceContext);
  if (!preferenceState) throw new Error('useThemePreference requires a ThemeProvider');
  return preferenceState;
}
