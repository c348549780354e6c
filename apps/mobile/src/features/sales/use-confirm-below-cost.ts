import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../feedback';
import { useFormat } from '../../i18n';

/** Returns a check that asks before a sale at a loss. `costKurus` is null if it is not visible. */
export function useConfirmBelowCost(
  costKurus: number | null,
): (priceKurus: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirmAction = useConfirm();

  return async (priceKurus) => {
    if (costKurus === null || priceKurus >= costKurus) {
      return true;
    }
    return confirmAction({
      title: t('sales.belowCostTitle'),
      message: t('sales.belowCostMessage', {
        cost: formatMoney(costKurus),
        loss: formatMoney(costKurus - priceKurus),
      }),
      confirmLabel: t('sales.sellAnyway'),
    });
  };
}
