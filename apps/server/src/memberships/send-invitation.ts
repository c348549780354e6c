import { DomainError, normalizeMemberAccess, type MemberAccess } from '@phone-shop/domain';
import { enqueueJob } from '../jobs/job';
import type { ServerMutationContext } from '../sync/run-store-mutation';
import { getEmployeeOrThrow, listEmployees, markEmployeeChanged } from './employees';
import { consumeInvitationQuota } from './invitation-limits';
import { invitationMailJob } from './jobs';

const RESEND_DELAY_MS = 60_000;

/** Returns the membership id. A resend, or a former member's invitation, reuses the row. */
async function sendInvitation(
  context: ServerMutationContext,
  inviteEmail: string,
  access: MemberAccess,
): Promise<string> {
  const { transaction, storeId, occurredAt } = context;
  await consumeInvitationQuota(context, inviteEmail);

  const invitation = {
    ...normalizeMemberAccess(access),
    status: 'invited' as const,
    invitedBy: context.membership.userId,
    invitedAt: occurredAt,
  };
  const { membershipId } = await transaction
    .insertInto('membership')
    .values({ ...invitation, storeId, inviteEmail, createdAt: occurredAt })
    .onConflict((conflict) => conflict.columns(['storeId', 'inviteEmail']).doUpdateSet(invitation))
    .returning('id as membershipId')
    .executeTakeFirstOrThrow();

  await enqueueJob(transaction, invitationMailJob, { membershipId });
  await markEmployeeChanged(context, inviteEmail);
  context.publishEvent({ type: 'invitation_sent', membershipId, inviteEmail });
  return membershipId;
}

export async function inviteEmployee(
  context: ServerMutationContext,
  email: string,
  access: MemberAccess,
): Promise<{ membershipId: string }> {
  const employees = await listEmployees(context.transaction, context.storeId);
  if (employees.some((employee) => employee.email === email)) {
    throw new DomainError(
      'ALREADY_MEMBER',
      `The address is already invited to or active in storeId=${context.storeId}`,
    );
  }
  return { membershipId: await sendInvitation(context, email, access) };
}

export async function resendInvitation(
  context: ServerMutationContext,
  membershipId: string,
): Promise<void> {
  const employee = await getEmployeeOrThrow(context, membershipId);
  if (employee.status !== 'invited' || employee.invitedAt === null) {
    throw new DomainError('ALREADY_MEMBER', `membershipId=${membershipId} is already active`);
  }
  const elapsedMs = Date.parse(context.occurredAt) - Date.parse(employee.invitedAt);
  if (elapsedMs < RESEND_DELAY_MS) {
    throw new DomainError(
      'RESEND_TOO_SOON',
      `membershipId=${membershipId} was sent elapsedMs=${elapsedMs} ago`,
    );
  }
  await sendInvitation(context, employee.email, employee);
}
