import { registerRootComponent } from 'expo';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '@/app/App';

import { createDevServices } from './createDevServices';
import { BannerOverlay } from './fakes/BannerOverlay';

const services = createDevServices();

function DevApp() {
  // Runs after the effect in which App reads the link. A phone does not replay a link on a restart.
  useEffect(() => {
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
  }, []);

  return (
    <View style={styles.root}>
      <App services={services} />
      <BannerOverlay />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevApp);
