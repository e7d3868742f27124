import { defineConfig } from 'vitest/config';

/** Tests against the emulators wait for transaction retries, which take seconds there. */
const emulatorTimeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    env: {
      FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
      FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
      METADATA_SERVER_DETECTION: 'none',
    },
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/src/**/*.test.ts'], testTimeout: 30_000 } },
      {
        extends: true,
        test: { name: 'functions', include: ['functions/**/*.test.ts'], ...emulatorTimeouts },
      },
      { extends: true, test: { name: 'rules', include: ['rules-tests/**/*.test.ts'], ...emulatorTimeouts } },
      { extends: true, test: { name: 'dev', include: ['dev/**/*.test.ts'], ...emulatorTimeouts } },
    ],
  },
});
