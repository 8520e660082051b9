import { createContext, useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/metrics';

/** Takes the view of a field that shows an error, and returns its removal. */
type RegisterInvalidField = (field: View) => () => void;

export const InvalidFieldContext = createContext<RegisterInvalidField | undefined>(undefined);

interface InvalidFieldScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  registerInvalidField: RegisterInvalidField;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost field with an error each time a submission ends. */
export function useInvalidFieldScroll({
  submitCount,
  isSubmitting,
}: {
  submitCount: number;
  isSubmitting: boolean;
}): InvalidFieldScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const registerInvalidField = useCallback<RegisterInvalidField>(
    (field) => {
      invalidFields.add(field);
      return () => void invalidFields.delete(field);
    },
    [invalidFields],
  );

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || isSubmitting || !content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.min(...tops) - spacing.lg }),
    );
  }, [invalidFields, isSubmitting, submitCount]);

  return { scrollRef, contentRef, registerInvalidField };
}
