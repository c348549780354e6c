import { object } from 'yup';
import { recordUpdate } from '../audit/record-change';
import { assertPermission } from '../memberships/permissions';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { getManualCostColumns } from './accessory-cost';
import { assertSkuAvailable, getAccessoryOrThrow } from './accessory-records';
import { accessoryFieldsSchema } from './accessory-schemas';
import { getAccessoryTextColumns } from './accessory-values';

export const updateAccessory = defineMutation({
  permission: 'member',
  input: object({
    accessoryId: idSchema.required(),
    changes: accessoryFieldsSchema.partial().required(),
  }).exact(),

  async applyMutation(context, { accessoryId, changes }) {
    const accessory = await getAccessoryOrThrow(context, accessoryId);
    const { name = accessory.name, sku = accessory.sku, salePriceKurus, costPriceKurus } = changes;
    const replacesSalePrice = salePriceKurus !== undefined && accessory.salePriceKurus !== null;
    // Comparing the two costs would let a member without `viewFinance` confirm a guess.
    const replacesCost = costPriceKurus !== undefined && accessory.costEnteredBy !== null;
    if (replacesSalePrice || replacesCost) {
      assertPermission(context.membership, 'editPrices');
    }
    const textColumns = getAccessoryTextColumns(name, sku);
    await assertSkuAvailable(context, accessoryId, textColumns.sku);

    await updateRow(context, 'accessory', accessoryId, {
      ...changes,
      ...textColumns,
      ...(costPriceKurus !== undefined && getManualCostColumns(context, costPriceKurus)),
    });
    await recordUpdate(
      context,
      { recordType: 'accessory', recordId: accessoryId, recordName: textColumns.name },
      accessory,
      { ...changes, name: textColumns.name, sku: textColumns.sku },
    );
    return { accessoryId };
  },
});
