import { bankTypeMustBeLeave, fixedOnceUsed, lastOfItsSort } from '../errors/balances.js';

export const KINDS = ['leave', 'sick', 'wfh'];

export const usesTimeBank = type => type.source === 'timeBank';

/** Whether the type has a balance in days, by leave year. */
export const hasAllowance = type => type.deductsBalance && !usesTimeBank(type);

/** Time off in lieu stays off the screens until the time bank has been started. */
export const isVisibleType = (type, { timeBankFrom }) =>
  !usesTimeBank(type) || Boolean(timeBankFrom);

/** Whether new requests can be made of the type. */
export const isOfferedType = (type, organization) =>
  !type.archived && isVisibleType(type, organization);

/** The type with what its kind and source imply. */
export function settleType(type) {
  if (usesTimeBank(type) && type.kind !== 'leave') throw bankTypeMustBeLeave();
  return {
    ...type,
    ...(type.kind === 'sick' && { private: true, requiresApproval: false }),
    ...(usesTimeBank(type) && { deductsBalance: true }),
  };
}

const FIXED_ONCE_USED = ['kind', 'source', 'deductsBalance'];

export function assertKeepsItsMeaning(usedType, changed) {
  const field = FIXED_ONCE_USED.find(each => changed[each] !== usedType[each]);
  if (field) throw fixedOnceUsed(usedType, field);
}

/** Sickness can always be reported, and the time bank's adjustments always have a type. */
export function assertEssentialsRemain(types) {
  if (!types.some(type => type.kind === 'sick' && !type.archived)) throw lastOfItsSort('sickness');
  if (!types.some(usesTimeBank)) throw lastOfItsSort('the time bank');
}
