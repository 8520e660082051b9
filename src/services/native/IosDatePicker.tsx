import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../theme/createStyles';
import type { DatePickerProps } from '../componentTypes';
import { formatPickerDate, toPickerDates } from './pickerDates';

/** iOS has no picker dialog. A Modal, unlike the app's Sheet, also opens above another sheet. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { isDark, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { value, minimumDate, maximumDate } = toPickerDates(props);
  const [date, setDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={() => onCancel()} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <AppText role="heading" variant="heading">
            {t(`native.pickerTitle.${mode}`)}
          </AppText>
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale="mn-MN"
            themeVariant={isDark ? 'dark' : 'light'}
            value={date}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, nextDate) => setDate(nextDate)}
            style={styles.picker}
          />
          <Row wrap>
            <Button flex variant="secondary" label={t('common.cancel')} onPress={onCancel} />
            <Button
              flex
              label={t('common.select')}
              onPress={() => onConfirm(formatPickerDate(date, mode))}
            />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  picker: { alignSelf: 'center' },
}));
