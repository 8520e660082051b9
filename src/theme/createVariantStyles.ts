import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A static style for each key of `values`. Components that every row repeats pick from these, so
 * that a render builds no style object and an update compares styles by identity.
 */
export function createVariantStyles<Value>(
  values: Readonly<Record<string, Value>>,
  buildStyle: (value: Value) => TextStyle,
): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, buildStyle(value)])),
  );
}
