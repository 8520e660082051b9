import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { IconTile } from './IconTile';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView contentContainerStyle={styles.backdrop} keyboardShouldPersistTaps="handled">
        <Column
          role="alertdialog"
          aria-label={title}
          testID="confirm-dialog"
          gap="xl"
          padding="xl"
          style={styles.dialog}
        >
          <Column align="center">
            <IconTile
              isRound
              size={56}
              icon={isDestructive ? 'alert-outline' : 'help-circle-outline'}
              tone={isDestructive ? 'red' : 'blue'}
            />
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {!!message && (
              <AppText variant="small" color="secondary" align="center">
                {message}
              </AppText>
            )}
          </Column>
          <Column>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              color="text"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.header,
    backgroundColor: colors.card,
  },
}));
