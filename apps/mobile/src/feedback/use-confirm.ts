import { useTranslation } from 'react-i18next';
import { useServices, type Confirmation } from '../services';

export type ConfirmationRequest = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that shows a native alert and resolves with the user's answer. */
export function useConfirm(): (confirmation: ConfirmationRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  return (confirmation) =>
    requestConfirmation({ cancelLabel: t('common.cancel'), ...confirmation });
}
