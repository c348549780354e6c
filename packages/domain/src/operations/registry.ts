import { accessoryMutations, accessoryQueries } from '../accessories/operations';
import { auditQueries } from '../audit/operations';
import { cashMutations, cashQueries } from '../cash/operations';
import { countMutations, countQueries } from '../counts/operations';
import { customerMutations, customerQueries } from '../customers/operations';
import { dashboardQueries } from '../dashboard/operations';
import { deviceMutations, deviceQueries } from '../devices/operations';
import { documentMutations, documentQueries } from '../documents/operations';
import { insightQueries } from '../insights/operations';
import { receivableMutations, receivableQueries } from '../receivables/operations';
import { registryCheckMutations } from '../registry-checks/operations';
import { rejectionMutations, rejectionQueries } from '../rejected-mutations/operations';
import { saleMutations } from '../sales/operations';
import { smsConfirmationMutations, smsConfirmationQueries } from '../sms-confirmations/operations';
import { suggestionQueries } from '../suggestions/operations';
import { transactionMutations, transactionQueries } from '../transactions/operations';

export const queries = {
  ...insightQueries,
  ...suggestionQueries,
  ...accessoryQueries,
  ...countQueries,
  ...documentQueries,
  ...smsConfirmationQueries,
  ...auditQueries,
  ...cashQueries,
  ...customerQueries,
  ...dashboardQueries,
  ...deviceQueries,
  ...receivableQueries,
  ...rejectionQueries,
  ...transactionQueries,
};

export const mutations = {
  ...registryCheckMutations,
  ...accessoryMutations,
  ...countMutations,
  ...documentMutations,
  ...smsConfirmationMutations,
  ...cashMutations,
  ...customerMutations,
  ...deviceMutations,
  ...receivableMutations,
  ...rejectionMutations,
  ...saleMutations,
  ...transactionMutations,
};

type Queries = typeof queries;
export type QueryName = keyof Queries;
export type QueryInput<Name extends QueryName> = Parameters<Queries[Name]['runQuery']>[1];
export type QueryOutput<Name extends QueryName> = Awaited<ReturnType<Queries[Name]['runQuery']>>;

type Mutations = typeof mutations;
export type MutationName = keyof Mutations;
export type MutationInput<Name extends MutationName> = Parameters<
  Mutations[Name]['applyMutation']
>[1];
export type MutationOutput<Name extends MutationName> = Awaited<
  ReturnType<Mutations[Name]['applyMutation']>
>;

export function isQueryName(name: string): name is QueryName {
  return Object.hasOwn(queries, name);
}

export function isMutationName(name: string): name is MutationName {
  return Object.hasOwn(mutations, name);
}
