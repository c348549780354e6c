import { emailSchema, idSchema, memberAccessSchema, normalizeEmail } from '@phone-shop/domain';
import { object } from 'yup';
import {
  createParser,
  createRouter,
  signedInProcedure,
  storeInputSchema,
  storeProcedure,
} from '../api/trpc';
import { runStoreMutation } from '../sync/run-store-mutation';
import { endMembership, removeEmployee, updateEmployee } from './change-membership';
import { listEmployees } from './employees';
import { acceptInvitation, declineInvitation } from './received-invitations';
import { inviteEmployee, resendInvitation } from './send-invitation';

const ownerProcedure = storeProcedure.meta({ permission: 'owner' });

const invitationInputSchema = object({ membershipId: idSchema.required() });
const employeeInputSchema = storeInputSchema.shape({ membershipId: idSchema.required() });
const inviteInputSchema = storeInputSchema
  .concat(memberAccessSchema)
  .shape({ email: emailSchema.required() });

export const membershipRouter = createRouter({
  list: ownerProcedure
    .input(createParser(storeInputSchema.exact()))
    .query(({ ctx, input }) => listEmployees(ctx.server.database, input.storeId)),

  invite: ownerProcedure
    .input(createParser(inviteInputSchema.exact()))
    .mutation(({ ctx, input }) =>
      runStoreMutation(ctx.server, ctx.access, (context) =>
        inviteEmployee(context, normalizeEmail(input.email), input),
      ),
    ),

  resend: ownerProcedure
    .input(createParser(employeeInputSchema.exact()))
    .mutation(({ ctx, input }) =>
      runStoreMutation(ctx.server, ctx.access, (context) =>
        resendInvitation(context, input.membershipId),
      ),
    ),

  update: ownerProcedure
    .input(createParser(employeeInputSchema.concat(memberAccessSchema).exact()))
    .mutation(({ ctx, input }) =>
      runStoreMutation(ctx.server, ctx.access, (context) =>
        updateEmployee(context, input.membershipId, input),
      ),
    ),

  remove: ownerProcedure
    .input(createParser(employeeInputSchema.exact()))
    .mutation(({ ctx, input }) =>
      runStoreMutation(ctx.server, ctx.access, (context) =>
        removeEmployee(context, input.membershipId),
      ),
    ),

  leave: storeProcedure
    .meta({ permission: 'member' })
    .input(createParser(storeInputSchema.exact()))
    .mutation(({ ctx }) =>
      runStoreMutation(ctx.server, ctx.access, (context) =>
        endMembership(context, ctx.session.email),
      ),
    ),

  accept: signedInProcedure
    .input(createParser(invitationInputSchema.exact()))
    .mutation(({ ctx, input }) => acceptInvitation(ctx.server, ctx.session, input.membershipId)),

  decline: signedInProcedure
    .input(createParser(invitationInputSchema.exact()))
    .mutation(({ ctx, input }) => declineInvitation(ctx.server, ctx.session, input.membershipId)),
});
