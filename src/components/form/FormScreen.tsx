import { FormikProvider } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Screen, type ScreenProps } from '../Screen';
import { StickyFooter } from '../StickyFooter';
import { FormError } from './FormError';
import { useBackLock } from './useBackLock';
import { useDiscardGuard } from './useDiscardGuard';
import { InvalidFieldContext, useInvalidFieldScroll } from './useInvalidFieldScroll';
import type { ZodForm } from './useZodForm';

interface FormScreenProps<Values> extends Omit<ScreenProps, 'footer'> {
  form: ZodForm<Values>;
  submitLabel: string;
  submitIcon?: IconName;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  /** A button before the submit button. */
  secondaryAction?: ReactNode;
  /** Defaults to whether the values differ from the initial ones. */
  hasUnsavedInput?: boolean;
  /** Shown above the buttons; defaults to why the last submission failed. */
  notice?: ReactNode;
}

export function FormScreen<Values>({
  form,
  submitLabel,
  submitIcon,
  isDestructive,
  isSubmitDisabled,
  secondaryAction,
  hasUnsavedInput = form.dirty,
  notice = <FormError />,
  onBack,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // While submitting, `onSubmit` may navigate but the back buttons may not: a failure must find the input.
  useDiscardGuard(hasUnsavedInput && !form.isSubmitting);
  useBackLock(form.isSubmitting);
  const { scrollRef, contentRef, registerInvalidField } = useInvalidFieldScroll(form);

  return (
    <FormikProvider value={form}>
      <Screen {...screenProps} onBack={form.isSubmitting ? () => undefined : onBack}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.lg}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} style={{ gap: spacing.lg, padding: spacing.lg }}>
            <InvalidFieldContext value={registerInvalidField}>{children}</InvalidFieldContext>
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            <StickyFooter notice={notice}>
              {secondaryAction}
              <Button
                flex
                label={submitLabel}
                icon={submitIcon}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={form.isSubmitting}
                isDisabled={isSubmitDisabled}
                onPress={form.submitForm}
              />
            </StickyFooter>
          </View>
        </KeyboardStickyView>
      </Screen>
    </FormikProvider>
  );
}
