import { defineConfig, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from '../reactNativeWeb.config.mjs';

export default defineConfig(({ mode }) =>
  mergeConfig(createReactNativeWebConfig(mode), {
    root: import.meta.dirname,
    base: './',
    build: {
      outDir: '../functions/backoffice-dist',
      emptyOutDir: true,
      // Must equal the function's name: see functions/handlers/backOfficeHandler.js.
      assetsDir: 'backoffice',
      // The libraries' "use client" directives mean nothing in a client-only bundle.
      rolldownOptions: { checks: { moduleLevelDirective: false } },
    },
  }),
);
