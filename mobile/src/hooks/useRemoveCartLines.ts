import { showToast } from '../components/ui';
import { useTranslation } from '../i18n';
import { cartLinesRemoved, cartRemovalUndone, selectCartLines, selectUserId, useAppStore } from '../store';

/** Returns a function that removes lines and offers Undo. */
export function useRemoveCartLines() {
  const store = useAppStore();
  const { t, localizeText } = useTranslation();

  return (productIds: string[]) => {
    const userId = selectUserId(store.getState());
    const removals = selectCartLines(store.getState())
      .map((line, index) => ({ line, index }))
      .filter(({ line }) => productIds.includes(line.productId));
    const [firstRemoval] = removals;
    if (!firstRemoval) return;

    // The toast can outlive the session, and its lines must not reach the next user's cart.
    const undoRemoval = () =>
      selectUserId(store.getState()) === userId && store.dispatch(cartRemovalUndone(removals));

    store.dispatch(cartLinesRemoved(productIds));
    showToast({
      message:
        removals.length === 1
          ? t('cart.removed', { name: localizeText(firstRemoval.line.names) })
          : t('cart.cleared'),
      action: { label: t('common.actions.undo'), onPress: undoRemoval },
    });
  };
}
