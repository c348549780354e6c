import { object } from 'yup';
import { defineMutation } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { getConfirmationSubjectOrThrow, saveUnverifiedConfirmation } from './confirmation-subject';

/** A code that was already sent stays valid, so the seller can still confirm afterwards. */
export const skipSmsConfirmation = defineMutation({
  permission: 'member',
  input: object({ purchaseId: idSchema.required() }).exact(),

  async applyMutation(context, { purchaseId }) {
    const subject = await getConfirmationSubjectOrThrow(context, purchaseId);
    await saveUnverifiedConfirmation(context, subject, { status: 'skipped' });
    return { purchaseId };
  },
});
