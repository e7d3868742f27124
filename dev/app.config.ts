import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import productionConfig from '../mobile/app.config';

const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = productionConfig;

/** Runs in a browser and in Expo Go, so it needs none of the native settings. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
