import type { QueryInput } from '@phone-shop/domain';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore } from '../../data';
import { useConfirm } from '../../feedback';

/** Returns a function that asks before saving a phone or ID number that another customer has. */
export function useConfirmDuplicate(): (
  input: QueryInput<'customers.findDuplicate'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  const confirmAction = useConfirm();

  return async (input) => {
    const duplicate = await syncClient.runQuery(storeId, 'customers.findDuplicate', input);
    if (!duplicate) {
      return true;
    }
    return confirmAction({
      title: t(`customers.duplicateTitles.${duplicate.matchedField}`),
      message: t('customers.duplicateMessage', { name: duplicate.fullName }),
      confirmLabel: t('customers.saveAnyway'),
    });
  };
}
