import { getErrorMessage } from '../i18n';
import { useShowToast } from '../ui';
import { useConfirm, type ConfirmationRequest } from './use-confirm';

interface ActionOptions {
  confirmation?: ConfirmationRequest;
  successMessage?: string;
}

/** Returns a function that runs an action outside a form, and shows its outcome in a toast. */
export function useRunAction(): (
  action: () => Promise<unknown>,
  options?: ActionOptions,
) => Promise<void> {
  const confirmAction = useConfirm();
  const showToast = useShowToast();

  return async (action, { confirmation, successMessage } = {}) => {
    if (confirmation && !(await confirmAction(confirmation))) {
      return;
    }
    try {
      await action();
      if (successMessage) {
        showToast({ message: successMessage });
      }
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  };
}
