// Expo compiles only this file. The tsx hook lets it import the root configuration.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};

export default config;
