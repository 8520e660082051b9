import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      numberOfLines={4}
      action={
        <Switch
          // Unlike View, Switch does not read `aria-label` on the phone.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.secondary, true: colors.primaryFill }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
