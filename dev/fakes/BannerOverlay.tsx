import Ionicons from '@expo/vector-icons/Ionicons';
import { useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { getBanners, removeBanners, subscribeToBanners, type Banner } from './bannerStore';

const MAX_VISIBLE_COUNT = 3;

/** Draws fake pushes and dev notices over the app, as the operating system would. */
export function BannerOverlay() {
  const banners = useSyncExternalStore(subscribeToBanners, getBanners);
  return (
    <View style={styles.overlay}>
      {banners.slice(0, MAX_VISIBLE_COUNT).map((banner) => (
        <BannerRow key={banner.key} banner={banner} />
      ))}
    </View>
  );
}

function BannerRow({ banner }: { banner: Banner }) {
  const { title, body = '', onPress } = banner;
  const dismiss = () => removeBanners((other) => other === banner);

  return (
    <View style={styles.banner}>
      <Pressable
        role="button"
        aria-label={`${onPress ? 'Notification' : 'Dev notice'}: ${title}. ${body}`}
        style={styles.content}
        onPress={() => {
          dismiss();
          onPress?.();
        }}
      >
        <Text style={styles.title} numberOfLines={1}>
          {title}
        </Text>
        {body !== '' && (
          <Text style={styles.body} numberOfLines={3}>
            {body}
          </Text>
        )}
      </Pressable>
      <Pressable role="button" aria-label="Dismiss banner" style={styles.dismiss} onPress={dismiss}>
        <Ionicons name="close" size={20} color="#FFFFFF" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    gap: 6,
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    borderRadius: 18,
    backgroundColor: '#2C2C2E',
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  content: { flex: 1, gap: 2, paddingVertical: 14, paddingLeft: 16 },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  body: { color: '#E5E5EA', fontSize: 14 },
  dismiss: { width: 48, alignItems: 'center', justifyContent: 'center' },
});
