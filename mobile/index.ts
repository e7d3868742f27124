import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createProductionServices } from './src/services/createProductionServices';
import { readConfiguration } from './src/services/readConfiguration';

// Expo inlines a variable only where `process.env.NAME` is written out in full.
const configuration = readConfiguration({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const services = createProductionServices({
  apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: configuration.EXPO_PUBLIC_FIREBASE_APP_ID,
});

registerRootComponent(() => createElement(App, { services }));
