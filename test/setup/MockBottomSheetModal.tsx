import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

interface Props extends BottomSheetModalProps {
  ref?: Ref<{ present(): void; dismiss(): void }>;
}

/** Unlike the library's mock, it shows its content only while presented and reports a dismissal. */
export function MockBottomSheetModal({
  ref,
  children: Content,
  footerComponent: Footer,
  onDismiss,
}: Props): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const isPresented = useRef(false);
  const footerPosition = useSharedValue(0);

  useImperativeHandle(ref, () => {
    const present = () => {
      isPresented.current = true;
      setIsVisible(true);
    };
    const dismiss = () => {
      if (!isPresented.current) return;
      isPresented.current = false;
      setIsVisible(false);
      onDismiss?.();
    };
    return { present, dismiss, close: dismiss, forceClose: dismiss };
  });

  if (!isVisible) return null;
  return (
    <View testID="bottom-sheet">
      {typeof Content === 'function' ? <Content /> : Content}
      {Footer && <Footer animatedFooterPosition={footerPosition} />}
    </View>
  );
}
