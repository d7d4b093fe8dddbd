// uuid needs the global `crypto` that this import installs.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
