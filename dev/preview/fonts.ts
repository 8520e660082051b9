import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';
import boldUrl from '../../src/assets/fonts/Rubik-Bold.ttf';
import mediumUrl from '../../src/assets/fonts/Rubik-Medium.ttf';
import regularUrl from '../../src/assets/fonts/Rubik-Regular.ttf';
import semiBoldUrl from '../../src/assets/fonts/Rubik-SemiBold.ttf';

export const RUBIK_FONTS = [
  { postScriptName: 'Rubik-Regular', weight: 400, url: regularUrl },
  { postScriptName: 'Rubik-Medium', weight: 500, url: mediumUrl },
  { postScriptName: 'Rubik-SemiBold', weight: 600, url: semiBoldUrl },
  { postScriptName: 'Rubik-Bold', weight: 700, url: boldUrl },
];

/** Loads the fonts that the native projects embed. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Object.fromEntries(RUBIK_FONTS.map((font) => [font.postScriptName, font.url])),
    MaterialDesignIcons: iconFontUrl,
  });
}
