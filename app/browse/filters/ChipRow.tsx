import {
  Children,
  isValidElement,
  type Key,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { spacing } from '@/constants/theme';

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  /** Elements; the row centres the one whose `isSelected` prop is true. */
  children: ReactNode;
}

/** One full-width line that scrolls sideways under the screen margins. */
export function ChipRow({ label, children }: ChipRowProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centers, setCenters] = useState(new Map<Key | null, number>());
  const items = Children.toArray(children).filter(isValidElement<{ isSelected?: boolean }>);
  const selectedCenter = centers.get(items.find(({ props }) => props.isSelected)?.key ?? null);

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current?.scrollTo({ x: Math.max(selectedCenter - windowWidth / 2, 0) });
    }
  }, [selectedCenter, windowWidth]);

  function storeCenter(key: Key | null, { x, width }: LayoutRectangle) {
    setCenters((current) => new Map(current).set(key, x + width / 2));
  }

  return (
    <View role="group" aria-label={label}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {items.map((item) => (
          <View
            key={item.key}
            onLayout={({ nativeEvent }) => storeCenter(item.key, nativeEvent.layout)}
            style={styles.item}
          >
            {item}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  item: { flexDirection: 'row' },
});
