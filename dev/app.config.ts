import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

// This project only serves JavaScript. The development build itself is made from the root's config.
const { name, slug, scheme, version, userInterfaceStyle } = rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

export default config;
