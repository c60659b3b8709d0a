import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app/App';

import { createDevServices } from './createDevServices';
import { BannerOverlay } from './fakes/BannerOverlay';

const services = createDevServices();

function DevApp() {
  return (
    <View style={styles.root}>
      <App services={services} />
      <BannerOverlay />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevApp);
