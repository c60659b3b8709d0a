import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { durations, radii, shadows, spacing } from '@/constants/theme';

const LABEL = 'New books';

export function NewBooksPill({ onPress }: { onPress(): void }) {
  useAnnouncement(LABEL);
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.normal)}
      exiting={FadeOutUp.duration(durations.fast)}
      style={styles.anchor}
    >
      <Button label={LABEL} icon="arrow-up" size="small" onPress={onPress} style={styles.pill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  pill: { paddingHorizontal: spacing.lg, borderRadius: radii.pill, boxShadow: shadows.floating },
});
