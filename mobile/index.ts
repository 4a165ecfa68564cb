import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDevicePlatform } from './src/platform/device/createDevicePlatform';

const platform = createDevicePlatform();

registerRootComponent(() => createElement(App, { platform }));
