import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls when the labels do not fit, because a shrunken segment breaks its label mid-word. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                align="center"
                color={isSelected ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={1.15}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, sizes }) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radii.control + 2,
    backgroundColor: isDark ? colors.card : colors.tint,
  },
  content: { flexGrow: 1, paddingHorizontal: 3 },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.control - 1,
  },
  selected: { backgroundColor: isDark ? colors.tint : colors.card, boxShadow: shadows.card },
}));
