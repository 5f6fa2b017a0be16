// Between a leave type and its editor, which asks one question where a type has two fields.
import { settleType, usesTimeBank } from '@awaybook/rules/balances/leaveTypes';

function countingOf(type) {
  if (usesTimeBank(type)) return 'timeBank';
  return type.deductsBalance ? 'allowance' : 'none';
}

export const toValues = ({ id, archived, ...type }, fromYear) => ({
  ...type,
  fromYear,
  counting: countingOf(type),
  carriesOver: type.carryOverMaxDays > 0,
  carryOverMaxDays: type.carryOverMaxDays || 5,
});

function policyOf(values) {
  const { fromYear, yearlyAllowanceDays, accrual, carriesOver } = values;
  return {
    fromYear,
    yearlyAllowanceDays,
    accrual,
    carryOverMaxDays: carriesOver ? values.carryOverMaxDays : 0,
    carryOverMonths: carriesOver ? values.carryOverMonths : null,
  };
}

export function toType(values) {
  const { name, color, requiresApproval, counting } = values;
  return settleType({
    name,
    color,
    requiresApproval,
    private: values.private,
    kind: counting === 'timeBank' ? 'leave' : values.kind,
    deductsBalance: counting !== 'none',
    source: counting === 'timeBank' ? 'timeBank' : 'allowance',
    ...(counting === 'allowance' && policyOf(values)),
  });
}
