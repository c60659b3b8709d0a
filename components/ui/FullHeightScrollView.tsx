import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Lets an `EmptyState` centre itself, and scroll when large text makes it overflow. */
export function FullHeightScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
