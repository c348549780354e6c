import { defineQuery } from '../operations/define-operation';
import { emptyInputSchema } from '../operations/schemas';
import { MODEL_COLUMNS, type ModelChoice } from './model-choice';

const MAX_SCANNED_DEVICE_COUNT = 300;

/** Lists the distinct models of the devices that the store last bought or sold, newest first. */
export const listRecentModels = defineQuery({
  permission: 'member',
  input: emptyInputSchema,

  async runQuery(context): Promise<ModelChoice[]> {
    const devices = await context.database
      .selectFrom('device')
      .select([...MODEL_COLUMNS, 'searchText'])
      .where('storeId', '=', context.storeId)
      .where('deletedAt', 'is', null)
      .orderBy('statusChangedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(MAX_SCANNED_DEVICE_COUNT)
      .execute();

    const modelsByName = new Map<string, ModelChoice>();
    for (const { searchText, ...model } of devices) {
      if (!modelsByName.has(searchText)) {
        modelsByName.set(searchText, model);
      }
    }
    return [...modelsByName.values()];
  },
});
