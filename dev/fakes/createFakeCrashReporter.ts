import type { CrashReporter } from '../../mobile/src/services/types';

/** Collects errors, and prints them so that the developer and the end-to-end tests see each one. */
export function createFakeCrashReporter(): CrashReporter & { errors: unknown[] } {
  const errors: unknown[] = [];
  return {
    errors,
    record(error) {
      errors.push(error);
      console.error('CrashReporter:', error);
    },
  };
}
