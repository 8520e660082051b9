import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '@garaa/domain/auth/signIn';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { FieldFrame } from '../form/FieldFrame';
import { useFormField } from '../form/useFormField';
import { Row } from '../Row';

const CELL_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/** The form's `code` field: one input, which takes a paste or autofill whole, drawn as cells. */
export function CodeField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, setStatus } = useFormikContext();
  const { value, error: fieldError, setValue } = useFormField<string>('code');
  const error = typeof status === 'string' ? status : fieldError;

  function changeCode(text: string): void {
    setStatus(undefined);
    setValue(extractCodeDigits(text).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <FieldFrame label={t('auth.code.label')} error={error}>
      <View>
        <Row aria-hidden>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === value.length && styles.activeCell,
                !!error && styles.invalidCell,
              ]}
            >
              <AppText variant="title">{value[index] ?? ''}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={changeCode}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, radii, tones }) => ({
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: tones.red.foreground },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
}));
