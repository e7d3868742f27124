import type { z } from 'zod';

/**
 * Who may call a function: `public` needs no sign-in, `signedIn` needs no profile yet, `user` is any
 * profile, and `buyer` is a consumer or a business.
 */
export type CallableAccess = 'public' | 'signedIn' | 'user' | 'buyer' | 'staff';

export type CallableContracts = Record<string, { access: CallableAccess; requestSchema: z.ZodType }>;

/** The refusals that any callable can return before its operation runs. */
export type CallableRefusal =
  | { kind: 'unauthenticated' }
  | { kind: 'forbidden' }
  | { kind: 'invalidRequest'; issues: { path: string; message: string }[] };

export const FUNCTIONS_REGION = 'asia-southeast1';
