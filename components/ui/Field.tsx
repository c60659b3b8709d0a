import { type ReactNode, use, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { InvalidFieldsContext } from '@/components/ui/InvalidFieldsContext';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface FieldProps {
  label?: string;
  /** Shown below the control while there is no `error`. */
  hint?: ReactNode;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, error, style, children }: FieldProps) {
  const viewRef = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  useAnnouncement(error);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) {
      return;
    }
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [error, invalidFields]);

  const hintElement =
    typeof hint === 'string' ? (
      <Text variant="footnote" color="textMuted">
        {hint}
      </Text>
    ) : (
      hint
    );

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : (
        hintElement
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
