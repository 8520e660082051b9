import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: colors.border }} />;
}
