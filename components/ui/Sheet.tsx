import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { SheetBackdrop } from '@/components/ui/SheetBackdrop';
import { IsInSheetContext, RegisterSheetContext } from '@/components/ui/SheetContexts';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { durations, radii, spacing } from '@/constants/theme';
import { useRequiredContext } from '@/context/useRequiredContext';

const ANIMATION_CONFIG = { duration: durations.slow };

interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe, a backdrop press, Android Back, and when the screen loses focus. */
  onClose(): void;
  title: string;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  /** A swipe cannot be cancelled, so turn it off while `onClose` asks before closing. */
  canSwipeToClose?: boolean;
  children: ReactNode;
}

/**
 * `children` are mounted only while the sheet is open, and render in the portal of `UiProvider`:
 * they see no context provided below it, and receive new props one commit late. Keep input state
 * and Formik in a component inside the sheet, or the caret jumps while typing.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  isTitleHidden,
  canSwipeToClose = true,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const registerSheet = useRequiredContext(RegisterSheetContext, 'RegisterSheetContext');
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<SheetProps['onClose'] | null>(null);

  // The portal outlives this component during the closing animation. A late `onClose` would
  // close whichever sheet the owner has opened since.
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useEffect(() => registerSheet(), [registerSheet]);
  useEffect(() => navigation?.addListener('blur', requestClose), [navigation, requestClose]);
  useAndroidBack(requestClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The defaults merge the whole sheet into one adjustable element for screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={canSwipeToClose}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {!isTitleHidden && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    // In the dark scheme the backdrop alone leaves no visible edge.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
}));
