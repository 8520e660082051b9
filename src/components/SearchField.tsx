import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  ref?: Ref<TextInput>;
  placeholder: string;
  value?: string;
  onChangeText?: (text: string) => void;
  onSubmit?: () => void;
  /** Makes the field a button that opens a search screen. */
  onPress?: () => void;
  autoFocus?: boolean;
  maxLength?: number;
  /** A button at the end, such as the filter button. */
  action?: ReactNode;
}

export function SearchField({
  ref,
  placeholder,
  value,
  onChangeText,
  onSubmit,
  onPress,
  autoFocus,
  maxLength,
  action,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {onPress ? (
        <Touchable
          accessibilityLabel={placeholder}
          onPress={() => onPress()}
          style={styles.content}
        >
          <Icon name="magnify" size={22} />
          <AppText color={value ? 'text' : 'secondary'} numberOfLines={1}>
            {value || placeholder}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.content}>
          <Icon name="magnify" size={22} />
          <TextInput
            ref={ref}
            role="searchbox"
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.secondary}
            value={value}
            onChangeText={onChangeText}
            onSubmitEditing={() => onSubmit?.()}
            autoFocus={autoFocus}
            maxLength={maxLength}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.input}
          />
        </View>
      )}
      {!!value && onChangeText && (
        <IconButton
          icon="close-circle"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, sizes, spacing, typography }) => ({
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxs,
    borderRadius: radii.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
