import type { MutationName } from '@phone-shop/domain';
import type { RunContext } from '../run-context';
import type { StoreRows } from '../store-rows';

/** The input field with the id of the row that the mutation creates. */
const CREATED_ID_FIELDS: Partial<Record<MutationName, string>> = {
  'accessories.correctQuantity': 'movementId',
  'accessories.create': 'accessoryId',
  'accessories.move': 'movementId',
  'cash.add': 'movementId',
  'counts.scan': 'scanId',
  'counts.start': 'countId',
  'customers.create': 'customerId',
  'devices.addRepair': 'movementId',
  'devices.purchase': 'purchaseId',
  'devices.return': 'returnId',
  'devices.sell': 'saleId',
  'devices.writeOff': 'writeOffId',
  'documents.attach': 'documentId',
  'payments.add': 'paymentId',
};

/** A restore may drop a dismissed rejection together with its dismissal. */
function listDismissedIds(run: RunContext) {
  return [...run.mutations.values()]
    .filter(({ name }) => name === 'rejectedMutations.dismiss')
    .flatMap(({ id, input }) => [id, input['rejectedMutationId']]);
}

function listLostMutations(run: RunContext) {
  const failedIds = run.phones.flatMap(({ client }) =>
    client.state.getState().failedMutations.map(({ id }) => id),
  );
  const dismissedIds = run.isRestored ? listDismissedIds(run) : [];
  const accountedIds = new Set([...run.model.outcomes.keys(), ...failedIds, ...dismissedIds]);
  return [...run.mutations.values()]
    .filter(({ id }) => !accountedIds.has(id))
    .map(({ id, name }) => `Lost: name=${name}, mutationId=${id} is neither applied nor listed`);
}

function listIncorrectRejections(run: RunContext, stores: StoreRows[]) {
  const rejections = stores.flatMap((rows) => rows.rejectedMutation);
  return [...run.model.outcomes.values()].flatMap((outcome) => {
    const expectedCode = outcome.status === 'rejected' ? outcome.errorCode : undefined;
    const listedCode = rejections.find(({ id }) => id === outcome.mutationId)?.errorCode;
    return listedCode === expectedCode
      ? []
      : [`Rejection: ${JSON.stringify(outcome)} is listed with errorCode=${listedCode}`];
  });
}

/** A resubmission keeps its row id, so it shares one count with the mutation that it repeats. */
function listIncorrectEffects(run: RunContext, stores: StoreRows[]) {
  const appliedCounts = new Map<string, number>();
  for (const { id, name, input } of run.mutations.values()) {
    const rowId = input[CREATED_ID_FIELDS[name]];
    const outcome = run.model.outcomes.get(id);
    const isApplied = outcome?.status === 'applied' && outcome.result.result !== 'count_ended';
    if (rowId) {
      appliedCounts.set(rowId, (appliedCounts.get(rowId) ?? 0) + Number(isApplied));
    }
  }

  const storedIds = new Set(
    stores.flatMap((rows) => Object.values(rows).flat()).map(({ id }) => id),
  );
  return [...appliedCounts]
    .filter(([rowId, appliedCount]) => appliedCount !== Number(storedIds.has(rowId)))
    .map(
      ([rowId, appliedCount]) =>
        `Effect: rowId=${rowId} has appliedCount=${appliedCount}, isStored=${storedIds.has(rowId)}`,
    );
}

/** Checks that each mutation was applied once, or is listed with its reason and wrote nothing. */
export function listOutcomeViolations(run: RunContext, stores: StoreRows[]) {
  return [
    ...listLostMutations(run),
    ...listIncorrectRejections(run, stores),
    ...listIncorrectEffects(run, stores),
  ];
}
