import * as z from 'zod/mini';
import { KINDS } from '../balances/leaveTypes.js';
import { allowanceDays, leaveYear } from './balances.js';
import { name, oneOf, wholeNumber, yesOrNo } from './fields.js';

const PICK_COLOUR = 'Pick a colour.';

const typeName = name('Enter a name, such as Parental leave.');

export const leaveTypeChangesSchema = z.partial(
  z.object({
    name: typeName,
    color: z.string(PICK_COLOUR).check(z.regex(/^#[\da-f]{6}$/i, PICK_COLOUR)),
    kind: oneOf(KINDS),
    requiresApproval: yesOrNo(),
    deductsBalance: yesOrNo(),
    private: yesOrNo(),
    source: oneOf(['allowance', 'timeBank']),
    archived: yesOrNo(),
    yearlyAllowanceDays: allowanceDays(),
    accrual: oneOf(['yearly', 'monthly']),
    carryOverMaxDays: allowanceDays(),
    carryOverMonths: z.nullable(wholeNumber(1, 12)),
    fromYear: leaveYear(),
  }),
);

export const leaveTypeSchema = z.extend(leaveTypeChangesSchema, { name: typeName });

export const yearlyAllowanceSchema = z.object({ yearlyAllowanceDays: allowanceDays() });
