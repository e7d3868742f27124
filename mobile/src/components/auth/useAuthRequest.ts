import { useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { AuthResult, CallResult } from '../../services/types';

type AuthRequestResult =
  AuthResult | CallResult<'requestCode'> | CallResult<'verifyCode'> | { kind: 'tooManyPasswords' };

export type AuthFailure = Exclude<AuthRequestResult, { kind: 'ok' }>;

/** Runs one sign-in request at a time, and keeps its failure for display beside the form. */
export function useAuthRequest() {
  const { crashReporter } = useServices();
  const [failure, setFailure] = useState<AuthFailure | null>(null);
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  /** Resolves to whether the request succeeded. */
  async function sendRequest(request: () => Promise<{ kind: 'ok' } | AuthFailure>): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);

    const result = await request().catch((error: unknown): AuthFailure => {
      crashReporter.record(error);
      return { kind: 'serverError' };
    });

    isPendingRef.current = false;
    setIsPending(false);
    if (result.kind !== 'ok') setFailure(result);
    return result.kind === 'ok';
  }

  return { sendRequest, isPending, failure, clearFailure: () => setFailure(null) };
}
