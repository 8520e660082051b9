import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

interface PickerFieldProps extends FieldLabelProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows a chosen value and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { label, error } = frameProps;
  const canClear = !!onClear && !!valueText;
  return (
    <FieldFrame {...frameProps}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <Touchable
          accessibilityLabel={label}
          aria-valuetext={valueText}
          onPress={onPress}
          style={styles.content}
        >
          {icon && <Icon name={icon} />}
          <AppText flex color={valueText ? 'text' : 'secondary'} numberOfLines={2}>
            {valueText ?? placeholder ?? t('common.select')}
          </AppText>
          {!canClear && <Icon name="chevron-down" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close"
            accessibilityLabel={t('common.form.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
