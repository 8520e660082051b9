import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking, Share } from 'react-native';
import type { SystemActions } from '../types';

export const systemActions: SystemActions = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hide(),
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
