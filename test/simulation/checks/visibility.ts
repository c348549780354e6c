import type { Membership, Permission, StoreTables, SyncedTableName } from '@phone-shop/domain';

// These rules restate what each permission allows. They share no code with the server's sync
// policies, so that an error in a policy is not repeated here.

type VisibilityRule<Row> = (row: Row, member: Membership) => Row | null;

function isAllowed({ role, permissions }: Membership, permission: Permission) {
  return role === 'owner' || permissions.includes(permission);
}

function canSeeCost(member: Membership, enteredBy: string | null) {
  return isAllowed(member, 'viewFinance') || enteredBy === member.userId;
}

function keepRow<Row>(row: Row) {
  return row;
}

/** Each rule returns the row as the member may see it, or null if they may not see it at all. */
export const VISIBILITY_RULES: { [Name in SyncedTableName]: VisibilityRule<StoreTables[Name]> } = {
  alias: keepRow,
  countMissingDevice: keepRow,
  countScan: keepRow,
  device: keepRow,
  memberProfile: keepRow,
  receivable: keepRow,
  smsConfirmation: keepRow,
  stockCount: keepRow,

  accessory(row, member) {
    return canSeeCost(member, row.costEnteredBy) ? row : { ...row, costPriceKurus: null };
  },
  accessoryMovement(row, member) {
    const isPriceVisible = row.kind === 'sale' || canSeeCost(member, row.priceEnteredBy);
    return {
      ...row,
      unitPriceKurus: isPriceVisible ? row.unitPriceKurus : null,
      unitCostKurus: isAllowed(member, 'viewFinance') ? row.unitCostKurus : null,
    };
  },
  auditEntry(row, member) {
    return member.role === 'owner' ? row : null;
  },
  cashMovement(row, member) {
    const isOwnEntry = row.sourceId === null && row.createdBy === member.userId;
    const isSalePayment =
      row.sourceId !== null &&
      ['device_sale', 'receivable_payment', 'refund'].includes(row.category);
    return isAllowed(member, 'viewFinance') || isOwnEntry || isSalePayment ? row : null;
  },
  customer(row, member) {
    return isAllowed(member, 'viewIdDocuments') ? row : { ...row, nationalId: null };
  },
  deviceTransaction(row, member) {
    const isSalePrice = row.kind === 'sale' || row.kind === 'return';
    return isSalePrice || canSeeCost(member, row.priceEnteredBy)
      ? row
      : { ...row, priceKurus: null };
  },
  document(row, member) {
    const isHiddenId = row.type === 'id' && !isAllowed(member, 'viewIdDocuments');
    const isHiddenCost =
      row.requiredPermission === 'viewFinance' && !canSeeCost(member, row.createdBy);
    return isHiddenId || isHiddenCost ? { ...row, fileName: null } : row;
  },
  rejectedMutation(row, member) {
    return member.role === 'owner' || row.createdBy === member.userId ? row : null;
  },
};

/** `member` is undefined for a user who is not an active member. */
export function getVisibleRows<Row>(
  tableName: SyncedTableName,
  rows: Row[],
  member: Membership | undefined,
) {
  const applyRule = VISIBILITY_RULES[tableName] as unknown as VisibilityRule<Row> | undefined;
  if (!applyRule) {
    throw new Error(`tableName=${tableName} has no visibility rule`);
  }
  return member ? rows.map((row) => applyRule(row, member)).filter((row) => row !== null) : [];
}
