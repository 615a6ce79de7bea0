import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'take.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { locale: 'en-US', contextOptions: { reducedMotion: 'reduce' } },
});
