import type { ReactElement } from 'react';
import { View } from 'react-native';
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

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            // Only a label of several words may wrap: a single word would break in the middle.
            style={[styles.target, option.label.includes(' ') && styles.shrink]}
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
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, sizes }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radii.control + 2,
    backgroundColor: isDark ? colors.card : colors.tint,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: 3 },
  shrink: { flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.control - 1,
  },
  selected: { backgroundColor: isDark ? colors.tint : colors.card, boxShadow: shadows.card },
}));
