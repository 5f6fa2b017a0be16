import { leaveYearName, leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import { changePolicies } from '@awaybook/rules/balances/policies';
import { describePolicy, describeType } from '@awaybook/rules/balances/wording';
import { leaveTypeSchema } from '@awaybook/rules/schemas/leaveTypes';
import { useMe } from '../../hooks/useMe';
import { useSaveLeaveTypeMutation } from '../../services/leaveTypes.service';
import { ColorField } from '../form/ColorField';
import { FoldAway } from '../form/FoldAway';
import { FormSheet } from '../form/FormSheet';
import { SegmentedField } from '../form/SegmentedField';
import { SwitchField } from '../form/SwitchField';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { Callout } from '../ui/Callout';
import { showToast } from '../ui/toast';
import { PolicyFields } from './PolicyFields';
import { RetireButtons } from './RetireButtons';
import { toType, toValues } from './typeValues';

const KINDS = [
  { value: 'leave', label: 'Leave' },
  { value: 'sick', label: 'Sickness' },
  { value: 'wfh', label: 'Home day' },
];

const COUNTINGS = [
  { value: 'allowance', label: 'Allowance' },
  { value: 'none', label: 'No limit' },
];
const BANK = { value: 'timeBank', label: 'Time bank' };

/** The type as it would be saved, with the later years that keep rules of their own. */
function restate(type, changed, startMonth) {
  const { fromYear } = changed;
  const laterYears = (type.id && fromYear ? changePolicies(type, fromYear, changed) : [])
    .filter(policy => policy.fromYear > fromYear)
    .map(
      policy =>
        `From ${leaveYearName(policy.fromYear, startMonth)}: ${describePolicy(policy, startMonth)}`,
    );
  return [describeType(changed, startMonth), ...laterYears].join('\n');
}

/** Edits a leave type, or adds one from a starting point, which has no id. */
export function TypeSheet({ type, onClose }) {
  const { today, organization } = useMe();
  const startMonth = organization.leaveYearStartMonth;
  const [saveType] = useSaveLeaveTypeMutation();
  const form = useForm({
    schema: leaveTypeSchema,
    initialValues: toValues(type, leaveYearOf(today, startMonth)),
    toInput: toType,
    async onSubmit(fields) {
      await saveType({ id: type.id, ...fields }).unwrap();
      showToast(`${fields.name} ${type.id ? 'saved' : 'added'}`);
      onClose();
    },
  });
  const { counting } = form.values;
  const changed = toType(form.values);
  const offersBank = organization.timeBankFrom || form.initialValues.counting === 'timeBank';

  return (
    <FormSheet
      title={type.id ? type.name : 'Add a leave type'}
      form={form}
      submitLabel={type.id ? 'Save' : 'Add leave type'}
      onClose={onClose}
    >
      <Callout tone="accent" icon="book-open">
        {restate(type, changed, startMonth)}
      </Callout>
      <InputField name="name" label="Name" />
      {!type.used && (
        <SegmentedField
          name="counting"
          label="Limit"
          options={offersBank ? [...COUNTINGS, BANK] : COUNTINGS}
        />
      )}
      {counting === 'allowance' && <PolicyFields type={type} form={form} />}
      {changed.kind !== 'sick' && (
        <>
          <SwitchField name="requiresApproval" label="Needs approval" />
          <SwitchField name="private" label="Private" hint="Colleagues see only “Absent”." />
        </>
      )}
      <FoldAway names={['color', 'kind']}>
        <ColorField name="color" label="Colour" />
        {!type.used && counting !== 'timeBank' && (
          <SegmentedField name="kind" label="Counts as" options={KINDS} />
        )}
        {type.id && <RetireButtons type={type} onDone={onClose} />}
      </FoldAway>
    </FormSheet>
  );
}
