import { dismissRejectedMutation } from './dismiss-rejected-mutation';
import { listRejectedMutations } from './list-rejected-mutations';

export const rejectionQueries = { 'rejectedMutations.list': listRejectedMutations };

export const rejectionMutations = { 'rejectedMutations.dismiss': dismissRejectedMutation };
