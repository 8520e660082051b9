import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends FieldLabelProps, TextInputProps {
  ref?: Ref<TextInput>;
  error?: string;
  icon?: IconName;
  /** A unit after the text, such as `₮`. */
  suffix?: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Longer text is kept and reported, never truncated. */
  maxLength?: number;
}

export function TextField({
  label,
  hint,
  isOptional,
  isLabelHidden,
  error,
  icon,
  suffix,
  maxLength,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.trim().length ?? 0;
  const isOverLimit = maxLength !== undefined && length > maxLength;
  const shownError = isOverLimit ? t('common.form.tooLong', { limit: maxLength }) : error;
  const hasCounter = maxLength !== undefined && (inputProps.multiline || isOverLimit);

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      isOptional={isOptional}
      error={shownError}
      counter={hasCounter ? `${length} / ${maxLength}` : undefined}
    >
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          !!shownError && styles.invalid,
        ]}
      >
        <View style={styles.content}>
          {icon && <Icon name={icon} />}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline, style]}
          />
          {!!suffix && <AppText color="secondary">{suffix}</AppText>}
        </View>
      </View>
    </FieldFrame>
  );
}
