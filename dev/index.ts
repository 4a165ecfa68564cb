import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { loadCanvasKit } from './browser/loadCanvasKit';

const Root = lazy(() =>
  // Skia's modules read the CanvasKit global when they are evaluated, so it has to load first.
  Platform.OS === 'web' ? loadCanvasKit().then(() => import('./browser/BrowserRoot')) : import('./DeviceRoot'),
);

registerRootComponent(() => createElement(Suspense, null, createElement(Root)));
