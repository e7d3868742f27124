import { CODE_RESEND_INTERVAL_MS } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { getServerNowMs, useAppDispatch } from '../../store';
import { useAuthRequest } from './useAuthRequest';

export type CodeDelivery = {
  email: string;
  resendAtMs: number;
  /** No email went out for this request, because one did within the resend interval. */
  wasSentEarlier: boolean;
};

/** The two requests that start a sign-in. They share one pending state and one failure. */
export function useSignInRequests() {
  const { auth, callFunction } = useServices();
  const { locale } = useTranslation();
  const dispatch = useAppDispatch();
  const { sendRequest, ...requestState } = useAuthRequest();

  function requestCode(email: string, onDelivery: (delivery: CodeDelivery) => void) {
    return sendRequest(async () => {
      const result = await callFunction('requestCode', { email, locale });
      if (result.kind !== 'ok' && result.kind !== 'resendTooSoon') return result;

      const resendDelayMs = result.kind === 'ok' ? CODE_RESEND_INTERVAL_MS : result.retryAfterMs;
      const resendAtMs = dispatch(getServerNowMs()) + resendDelayMs;
      onDelivery({ email, resendAtMs, wasSentEarlier: result.kind !== 'ok' });
      return { kind: 'ok' };
    });
  }

  function signInWithPassword(email: string, password: string) {
    return sendRequest(async () => {
      const result = await auth.signInWithPassword(email, password);
      return result.kind === 'tooManyAttempts' ? { kind: 'tooManyPasswords' } : result;
    });
  }

  return { requestCode, signInWithPassword, ...requestState };
}
