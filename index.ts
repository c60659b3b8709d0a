import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createAppConfig, getExtraValue } from '@/services/device/appConfig';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createPushClient } from '@/services/device/pushClient';

const services = createDeviceServices(createAppConfig(getExtraValue('apiUrl')), createPushClient());

registerRootComponent(() => createElement(App, { services }));
