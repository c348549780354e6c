import { object } from 'yup';
import { defineMutation } from '../operations/define-operation';
import { requireRow, updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { buildRejectionVisibilityCondition } from './visibility';

export const dismissRejectedMutation = defineMutation({
  permission: 'member',
  input: object({ rejectedMutationId: idSchema.required() }).exact(),

  async applyMutation(context, { rejectedMutationId }) {
    const { membership, occurredAt } = context;
    const row = await context.database
      .selectFrom('rejectedMutation')
      .select('createdBy')
      .where('storeId', '=', context.storeId)
      .where('id', '=', rejectedMutationId)
      .where(buildRejectionVisibilityCondition(membership))
      .executeTakeFirst();
    const { createdBy } = requireRow(row, `rejectedMutationId=${rejectedMutationId}`);

    await updateRow(context, 'rejectedMutation', rejectedMutationId, {
      authorDismissedAt: createdBy === membership.userId ? occurredAt : undefined,
      ownerDismissedAt: membership.role === 'owner' ? occurredAt : undefined,
    });
    return { rejectedMutationId };
  },
});
