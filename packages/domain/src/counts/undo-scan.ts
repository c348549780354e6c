import { assertPermission } from '../memberships/permissions';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { getActiveCountOrThrow, getScanOrThrow, scanInputSchema } from './count-records';

export const undoScan = defineMutation({
  permission: 'member',
  input: scanInputSchema,

  async applyMutation(context, { scanId }) {
    const scan = await getScanOrThrow(context, scanId);
    if (scan.createdBy !== context.membership.userId) {
      assertPermission(context.membership, 'deleteRecords');
    }
    const count = await getActiveCountOrThrow(context, scan.countId);
    if (scan.deletedAt !== null) {
      return { scanId };
    }

    await updateRow(context, 'countScan', scanId, { deletedAt: context.occurredAt });

    // Another phone may also have read the code. Its scan is then no longer a duplicate.
    const nextScan = await context.database
      .selectFrom('countScan')
      .select('id')
      .where('countId', '=', count.id)
      .where('matchKey', '=', scan.matchKey)
      .where('deletedAt', 'is', null)
      .orderBy('createdAt')
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    if (nextScan && scan.result !== 'duplicate') {
      await updateRow(context, 'countScan', nextScan.id, { result: scan.result });
    }
    return { scanId };
  },
});
