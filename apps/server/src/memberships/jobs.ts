import type { Job } from '../jobs/job';
import { createInvitationMail } from './invitation-mail';

/** Sends nothing if the invitation was answered or revoked before the job ran. */
export const invitationMailJob: Job<{ membershipId: string }> = {
  name: 'sendInvitationMail',

  async runJob(server, { membershipId }) {
    const invitation = await server.database
      .selectFrom('membership')
      .innerJoin('store', 'store.id', 'membership.storeId')
      .innerJoin('user as inviter', 'inviter.id', 'membership.invitedBy')
      .leftJoin('user as invitee', 'invitee.email', 'membership.inviteEmail')
      .select([
        'inviteEmail as recipient',
        'store.name as storeName',
        'inviter.name as inviterName',
        'inviter.email as inviterEmail',
        'inviter.language as inviterLanguage',
        'invitee.language as inviteeLanguage',
      ])
      .where('membership.id', '=', membershipId)
      .where('status', '=', 'invited')
      .executeTakeFirst();
    if (invitation) {
      const language = invitation.inviteeLanguage ?? invitation.inviterLanguage;
      await server.mailer.sendMail(createInvitationMail(invitation, language));
    }
  },
};

export const membershipJobs: Job<unknown>[] = [invitationMailJob];
