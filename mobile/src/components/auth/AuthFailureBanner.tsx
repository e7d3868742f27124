import { MINUTE_MS } from '@petik/domain';

import { type Translation, useTranslation } from '../../i18n';
import { Banner } from '../ui';
import type { AuthFailure } from './useAuthRequest';

const RETRYABLE_KINDS: AuthFailure['kind'][] = ['networkError', 'serverError', 'emailFailed'];

function describeFailure(failure: AuthFailure, { t, formatFailure }: Translation): string {
  switch (failure.kind) {
    case 'wrongCode':
      return t('auth.failure.wrongCode', { count: failure.remainingAttemptCount });
    case 'tooManyCodes':
      return t('auth.failure.tooManyCodes', { count: Math.ceil(failure.retryAfterMs / MINUTE_MS) });
    case 'expiredCode':
    case 'tooManyAttempts':
    case 'tooManyPasswords':
    case 'emailFailed':
      return t(`auth.failure.${failure.kind}`);
    case 'invalidCredentials':
      return t('auth.failure.wrongPassword');
    case 'accountDisabled':
    case 'userDisabled':
      return t('auth.failure.accountDisabled');
    case 'networkError':
      return t('auth.failure.unreachable');
    default:
      return formatFailure(failure);
  }
}

export function AuthFailureBanner({
  failure,
  onRetry,
}: {
  failure: AuthFailure | null;
  onRetry: () => void;
}) {
  const translation = useTranslation();
  if (!failure) return null;

  const retryAction = { label: translation.t('common.actions.retry'), onPress: onRetry };
  return (
    <Banner
      tone="danger"
      message={describeFailure(failure, translation)}
      action={RETRYABLE_KINDS.includes(failure.kind) ? retryAction : undefined}
    />
  );
}
