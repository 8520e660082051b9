import { use, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { InvalidFieldContext } from './useInvalidFieldScroll';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends Partial<FieldLabelProps> {
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** The label above a control and the hint, error and counter under it. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const note = error ?? hint;
  const noteColor = error ? 'red' : 'secondary';
  const frameRef = useRef<View>(null);
  const registerInvalidField = use(InvalidFieldContext);
  useLayoutEffect(() => {
    if (error && frameRef.current) return registerInvalidField?.(frameRef.current);
  }, [error, registerInvalidField]);

  return (
    <View ref={frameRef} style={{ gap: 6 }}>
      {!!label && (
        <Row align="baseline">
          <AppText variant="label">{label}</AppText>
          {isOptional && (
            <AppText variant="caption" color="secondary">
              {t('common.form.optional')}
            </AppText>
          )}
        </Row>
      )}
      {children}
      {!!(note || counter) && (
        <Row align="baseline">
          <AppText
            variant="footnote"
            color={noteColor}
            role={error ? 'alert' : undefined}
            accessibilityLiveRegion="polite"
            flex
          >
            {note}
          </AppText>
          {!!counter && (
            <AppText variant="caption" color={noteColor}>
              {counter}
            </AppText>
          )}
        </Row>
      )}
    </View>
  );
}
