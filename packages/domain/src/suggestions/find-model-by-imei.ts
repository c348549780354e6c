import { object, string } from 'yup';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { MODEL_COLUMNS, type ModelChoice } from './model-choice';

/** An IMEI starts with a type allocation code, which identifies the model. */
const TYPE_ALLOCATION_CODE_LENGTH = 8;

// A range, unlike LIKE, uses the column's index in both databases.
function findNewestModel(
  context: QueryContext,
  column: 'imei' | 'imei2',
  typeAllocationCode: string,
): Promise<ModelChoice | undefined> {
  return context.database
    .selectFrom('device')
    .select(MODEL_COLUMNS)
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null)
    .where(column, '>=', `${typeAllocationCode}0000000`)
    .where(column, '<=', `${typeAllocationCode}9999999`)
    .orderBy('stockedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export const findModelByImei = defineQuery({
  permission: 'member',
  input: object({
    imei: string()
      .matches(/^\d{15}$/, { name: 'imei' })
      .required(),
  }).exact(),

  async runQuery(context, { imei }): Promise<ModelChoice | null> {
    const typeAllocationCode = imei.slice(0, TYPE_ALLOCATION_CODE_LENGTH);
    return (
      (await findNewestModel(context, 'imei', typeAllocationCode)) ??
      (await findNewestModel(context, 'imei2', typeAllocationCode)) ??
      null
    );
  },
});
