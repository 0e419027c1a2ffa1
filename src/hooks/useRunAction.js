import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useSession } from '../context/SessionContext.js';
import describeReason from '../helpers/describeReason.js';

/**
 * Returns `runAction(promise, options)`, which awaits a service call and never lets a failure pass
 * unseen: a storage error or a `reason` becomes a toast. It resolves with the call's result plus
 * `isDone`. With `options.isReasonShownInline`, the caller shows a `reason` itself.
 */
export default function useRunAction() {
  const { t } = useTranslation();
  const session = useSession();

  return useCallback(
    async (promise, { isReasonShownInline = false } = {}) => {
      function showToast(rejection) {
        const message = describeReason(t, rejection, session?.store.state.getState().view.orders);
        Toast.show({ type: 'error', text1: message });
        AccessibilityInfo.announceForAccessibility(message);
      }

      try {
        const result = (await promise) ?? {};
        if (result.reason && !isReasonShownInline) {
          showToast(result);
        } else {
          // The error of an earlier attempt no longer holds.
          Toast.hide();
        }
        return { ...result, isDone: !result.reason && !result.question };
      } catch (error) {
        console.error('Writing to local storage failed', error);
        showToast({ reason: 'storage_error' });
        return { isDone: false };
      }
    },
    [t, session],
  );
}
