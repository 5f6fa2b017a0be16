// A type's `policies` are in year order. Each applies from its `fromYear` on, and the earliest
// also covers the years before it.

export const DEFAULT_POLICY = Object.freeze({
  yearlyAllowanceDays: 0,
  accrual: 'yearly',
  carryOverMaxDays: 0,
  carryOverMonths: null,
});

export const POLICY_FIELDS = Object.keys(DEFAULT_POLICY);

/** The last of a list of `{fromYear}` rows, in year order, that has begun by the year. */
export const inForce = (rows, year) => rows.findLast(row => row.fromYear <= year);

export const policyFor = ({ policies }, year) => inForce(policies, year) ?? policies[0];

const isSamePolicy = (a, b) => POLICY_FIELDS.every(field => a[field] === b[field]);

/**
 * The type with its earliest values dated back to the year in which it was first used, so that
 * changing them does not rewrite a year that they only covered.
 */
export function withPoliciesSince(type, year) {
  const [earliest, ...rest] = type.policies;
  return {
    ...type,
    policies: [{ ...earliest, fromYear: Math.min(year, earliest.fromYear) }, ...rest],
  };
}

/**
 * A type's policies after a change from a year on. Each changed value runs on until a later year
 * that was given a value of its own.
 */
export function changePolicies(type, fromYear, changes) {
  const replaced = { ...policyFor(type, fromYear), fromYear };
  const onward = [replaced, ...type.policies.filter(policy => policy.fromYear > fromYear)].map(
    policy => ({ ...policy }),
  );
  for (const field of POLICY_FIELDS.filter(each => changes[each] !== undefined)) {
    for (const policy of onward) {
      if (policy[field] !== replaced[field]) break;
      policy[field] = changes[field];
    }
  }
  return [...type.policies.filter(policy => policy.fromYear < fromYear), ...onward].filter(
    (policy, index, all) => index === 0 || !isSamePolicy(policy, all[index - 1]),
  );
}
