import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { Divider } from './Divider';
import { Row } from './Row';
import type { LabeledAction } from './SectionHeader';
import { SheetBackdrop } from './SheetBackdrop';
import { StickyFooter } from './StickyFooter';
import { useAndroidBack } from './useAndroidBack';

// Leaves a strip of backdrop to tap above the tallest sheet.
const MIN_BACKDROP_HEIGHT = 56;

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  headerAction?: LabeledAction;
  /** Buttons under the content, laid out in a row. */
  footer?: ReactNode;
  /** A fixed height whose children fill it and scroll themselves. By default it fits the content. */
  heightPercent?: number;
  children: ReactNode;
}

/** Children render under BottomSheetModalProvider, so they cannot read a screen's own contexts. */
export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactElement | null {
  return isVisible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  headerAction,
  footer,
  heightPercent,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);
  useAndroidBack(true, onClose);

  // A link or a tapped notification opens its screen under the sheet. A nested sheet has no screen.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The modal also reports the closing animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  const isFitted = heightPercent === undefined;
  const titleRow = !!title && (
    <Row gap="md" style={styles.titleRow}>
      <AppText role="heading" variant="heading" flex>
        {title}
      </AppText>
      {headerAction && <Button {...headerAction} variant="text" size="small" />}
    </Row>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={title ?? null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + MIN_BACKDROP_HEIGHT}
      enableDynamicSizing={isFitted}
      enableContentPanningGesture={isFitted}
      snapPoints={isFitted ? undefined : [`${heightPercent}%`]}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {isFitted ? (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onAccessibilityEscape={onClose}
            style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg }}
          >
            {titleRow}
            <Column gap="md" paddingX="lg">
              {children}
              {footer && <Row wrap>{footer}</Row>}
            </Column>
          </View>
        </BottomSheetScrollView>
      ) : (
        <Column
          flex
          gap="none"
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: keyboardHeight }}
        >
          {titleRow}
          <Divider />
          <Column flex gap="none">
            {children}
          </Column>
          {footer && <StickyFooter>{footer}</StickyFooter>}
        </Column>
      )}
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver out of the screen behind the sheet. */
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

// The library's own background and handle carry English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  titleRow: {
    minHeight: sizes.control,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xs,
  },
}));
