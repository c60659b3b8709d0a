import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { durations, radii, shadows, spacing } from '@/constants/theme';

/** In drawing order. `offset` is the horizontal shift in widths of the centre photo. */
const PHOTOS = [
  {
    source: require('@/assets/illustrations/calculus.jpg'),
    offset: -0.56,
    rotate: '-11deg',
    scale: 0.78,
  },
  {
    source: require('@/assets/illustrations/algorithms.jpg'),
    offset: 0.56,
    rotate: '11deg',
    scale: 0.78,
  },
  {
    source: require('@/assets/illustrations/organic-chemistry.jpg'),
    offset: 0,
    rotate: '0deg',
    scale: 1,
  },
];
const PHOTO_ASPECT_RATIO = 0.78;
/** Height of the rest of the screen at the default text size. */
const RESERVED_HEIGHT = 440;

export function WelcomeHero() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const freeHeight = Math.max(120, window.height - insets.top - insets.bottom - RESERVED_HEIGHT);
  const width = Math.min(window.width * 0.46, freeHeight * PHOTO_ASPECT_RATIO);
  const photoSize = { width, height: width / PHOTO_ASPECT_RATIO };

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      <Logo size={38} />
      <Animated.View
        aria-hidden
        entering={FadeInDown.duration(durations.slow)}
        style={styles.stage}
      >
        <View style={[styles.halo, { width: width * 2.4, height: width * 2.4, top: '8%' }]} />
        <View style={photoSize}>
          {PHOTOS.map(({ source, offset, rotate, scale }) => (
            <View
              key={offset}
              style={[
                styles.photoFrame,
                {
                  transform: [
                    { translateX: offset * width },
                    { translateY: Math.abs(offset) * width * 0.2 },
                    { rotate },
                    { scale },
                  ],
                },
              ]}
            >
              <Image source={source} alt="" style={styles.photo} />
            </View>
          ))}
        </View>
        <View style={styles.priceTag}>
          <Text allowFontScaling={false} weight="bold" color="onAccent">
            $40 · CHM 113
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
    backgroundColor: colors.brand,
  },
  stage: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  halo: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
    opacity: 0.4,
  },
  photoFrame: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  photo: { flex: 1, borderRadius: radii.card },
  priceTag: {
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.input,
    backgroundColor: colors.accent,
  },
}));
