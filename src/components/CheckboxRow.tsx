import type { ReactElement, ReactNode } from 'react';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** `radio` for one choice among several. */
  role?: keyof typeof ICONS;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function CheckboxRow({
  label,
  isChecked,
  onChange,
  role = 'checkbox',
  trailing,
  isDisabled,
}: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'primary' : 'secondary'}
      />
      <AppText flex>{label}</AppText>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
