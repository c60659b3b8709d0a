import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FormikContext, type FormikState } from 'formik';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { InvalidFieldsContext } from '@/components/ui/InvalidFieldsContext';
import { spacing } from '@/constants/theme';

/** Space kept below the caret, so that an error or a three-line hint stays above the keyboard. */
const CARET_CLEARANCE = 96;

interface FormScrollViewProps {
  /** Stays at the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function measureTop(field: View, container: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(container, (_left, top) => resolve(top)));
}

/** Fills the rest of a `Screen`. Inside Formik, a failed submit scrolls to the first error. */
export function FormScrollView({ footer, contentStyle, children }: FormScrollViewProps) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) ?? insets.bottom;
  const form: FormikState<unknown> | undefined = use(FormikContext);
  const finishedSubmitCount = form && !form.isSubmitting ? form.submitCount : 0;

  useEffect(() => {
    const content = contentRef.current;
    if (finishedSubmitCount === 0 || invalidFields.size === 0 || !content) {
      return;
    }
    void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) => {
      const y = Math.max(0, Math.min(...tops) - spacing.lg);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }, [finishedSubmitCount, invalidFields, isMotionReduced]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <BottomBar
            hasDivider={contentHeight - viewportHeight > spacing.xl}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
