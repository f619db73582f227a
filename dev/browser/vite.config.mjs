import { defineConfig } from 'vite';
import { createReactNativeWebConfig } from '../../reactNativeWeb.config.mjs';

export default defineConfig(({ mode }) => ({
  ...createReactNativeWebConfig(mode),
  root: import.meta.dirname,
}));
