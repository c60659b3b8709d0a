import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { durations } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { getPhotoUrl, getThumbnailUrl } from '@/lib/api/photoUrls';

interface ListingPhotoProps {
  /** Absent for a removed listing. */
  photoKey?: string;
  /** A full-size photo shows its cached thumbnail until it loads, and when offline. */
  size?: 'thumbnail' | 'full';
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the surrounding control carries the label. */
export function ListingPhoto({ photoKey, size = 'thumbnail', style }: ListingPhotoProps) {
  const styles = useStyles();
  const { apiUrl } = useServices().config;
  const urlGetters = size === 'full' ? [getThumbnailUrl, getPhotoUrl] : [getThumbnailUrl];

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="book-outline" size={22} color="textMuted" />
      {photoKey !== undefined &&
        urlGetters.map((getUrl, index) => (
          <Image
            key={index}
            alt=""
            source={getUrl(apiUrl, photoKey)}
            recyclingKey={photoKey}
            cachePolicy="memory-disk"
            transition={durations.fast}
            style={StyleSheet.absoluteFill}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
}));
