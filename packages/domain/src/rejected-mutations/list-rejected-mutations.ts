import { selectMemberName } from '../memberships/select-member-name';
import { defineQuery } from '../operations/define-operation';
import { emptyInputSchema } from '../operations/schemas';
import { buildRejectionVisibilityCondition } from './visibility';

export const listRejectedMutations = defineQuery({
  permission: 'member',
  input: emptyInputSchema,

  runQuery(context) {
    const dismissalColumn =
      context.membership.role === 'owner' ? 'ownerDismissedAt' : 'authorDismissedAt';
    return context.database
      .selectFrom('rejectedMutation')
      .select(['id', 'operationName', 'inputJson', 'errorCode', 'createdBy', 'createdAt'])
      .select(selectMemberName(context, 'rejectedMutation.createdBy').as('memberName'))
      .where('storeId', '=', context.storeId)
      .where(buildRejectionVisibilityCondition(context.membership))
      .where(dismissalColumn, 'is', null)
      .orderBy('createdAt', 'desc')
      .execute();
  },
});
