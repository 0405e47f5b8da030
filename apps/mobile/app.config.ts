import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Smart Mattress',
  slug: 'smart-mattress',
  scheme: 'smartmattress',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-router'],
};

export default config;
