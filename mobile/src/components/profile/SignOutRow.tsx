import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { signOut, useAppDispatch } from '../../store';
import { ConfirmSheet, ListRow } from '../ui';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut() {
    setIsSigningOut(true);
    void dispatch(signOut()).finally(() => setIsSigningOut(false));
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('profile.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        isDestructive
        isLoading={isSigningOut}
        onConfirm={confirmSignOut}
      />
    </>
  );
}
