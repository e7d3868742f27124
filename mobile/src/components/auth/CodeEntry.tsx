import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@petik/domain';
import { type ReactNode, useRef, useState } from 'react';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, Column, Screen, showToast, Text } from '../ui';
import { AuthFailureBanner } from './AuthFailureBanner';
import { AuthHeading } from './AuthHeading';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { type AuthFailure, useAuthRequest } from './useAuthRequest';
import { type CodeDelivery, useSignInRequests } from './useSignInRequests';

const CODE_REFUSAL_KINDS: AuthFailure['kind'][] = ['wrongCode', 'expiredCode', 'tooManyAttempts'];

interface CodeEntryProps {
  initialDelivery: CodeDelivery;
  /** Becomes the account's password when the code is right. */
  newPassword?: string | null;
  submitLabel: string;
  secondaryAction?: ReactNode;
  onBack: () => void;
  onSignedIn?: () => void;
}

/** A whole screen that checks an emailed code and signs in with it. */
export function CodeEntry({
  initialDelivery,
  newPassword = null,
  submitLabel,
  secondaryAction,
  onBack,
  onSignedIn,
}: CodeEntryProps) {
  const { t } = useTranslation();
  const { auth, callFunction } = useServices();
  const [{ email, resendAtMs, wasSentEarlier }, setDelivery] = useState(initialDelivery);
  const [code, setCode] = useState('');
  const verification = useAuthRequest();
  const resend = useSignInRequests();
  // A code works once, so a retry after a failed sign-in reuses the token that the code gave.
  const customTokenRef = useRef<string | null>(null);

  async function submitCode(submittedCode: string) {
    resend.clearFailure();
    const isSignedIn = await verification.sendRequest(async () => {
      if (customTokenRef.current === null) {
        const result = await callFunction('verifyCode', { email, code: submittedCode, newPassword });
        if (result.kind !== 'ok') return result;
        customTokenRef.current = result.customToken;
      }
      const result = await auth.signInWithCustomToken(customTokenRef.current);
      return result.kind === 'invalidCredentials' ? { kind: 'expiredCode' } : result;
    });
    if (isSignedIn) onSignedIn?.();
  }

  function changeCode(nextCode: string) {
    if (verification.isPending) return;
    setCode(nextCode);
    verification.clearFailure();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode(nextCode);
  }

  function resendCode() {
    verification.clearFailure();
    void resend.requestCode(email, (delivery) => {
      customTokenRef.current = null;
      setDelivery(delivery);
      setCode('');
      if (!delivery.wasSentEarlier) showToast({ tone: 'success', message: t('auth.code.resent') });
    });
  }

  const footer = (
    <>
      <Button
        label={submitLabel}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => void submitCode(code)}
      />
      {secondaryAction}
    </>
  );

  return (
    <Screen surface="panel" onBack={onBack} footer={footer}>
      <AuthHeading title={t('auth.code.title')}>
        {t('auth.code.sentBefore')}
        <Text variant="largeBold">{email}</Text>
        {t('auth.code.sentAfter', { minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS })}
      </AuthHeading>
      <CodeInput
        code={code}
        onChange={changeCode}
        isInvalid={CODE_REFUSAL_KINDS.some((kind) => kind === verification.failure?.kind)}
      />
      <AuthFailureBanner failure={verification.failure} onRetry={() => void submitCode(code)} />
      <AuthFailureBanner failure={resend.failure} onRetry={resendCode} />
      {wasSentEarlier && code === '' && <Banner message={t('auth.code.sentEarlier')} />}
      <Column gap="xs">
        <ResendCodeButton
          key={resendAtMs}
          resendAtMs={resendAtMs}
          isLoading={resend.isPending}
          onPress={resendCode}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.code.spamHint')}
        </Text>
      </Column>
    </Screen>
  );
}
