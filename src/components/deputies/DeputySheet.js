import { deputySchema } from '@awaybook/rules/schemas/deputies';
import { useMe } from '../../hooks/useMe';
import {
  useGetDeputyCandidatesQuery,
  useNameDeputyMutation,
} from '../../services/deputies.service';
import { joinFacts } from '../../utils/joinFacts';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { OptionField } from '../form/OptionField';
import { useForm } from '../form/useForm';
import { Callout } from '../ui/Callout';
import { Columns } from '../ui/Columns';
import { showToast } from '../ui/toast';

const AWAY = 'away on some of these days';

/** `reviewers` are all who can decide, the signed-in person among them. */
export function DeputySheet({ reviewers, startDate, endDate, onClose }) {
  const { member, isAdmin, today } = useMe();
  const [nameDeputy] = useNameDeputyMutation();
  const others = reviewers.filter(({ id }) => id !== member.id);
  const deputyId = others.length === 1 ? others[0].id : null;

  const form = useForm({
    schema: deputySchema,
    initialValues: { memberId: member.id, deputyId, startDate, endDate },
    async onSubmit(input) {
      const { deputyName } = await nameDeputy(input).unwrap();
      showToast(`${deputyName} is named as deputy`);
      onClose();
    },
  });
  const { values, setFieldValue } = form;

  const { currentData: onTheDates } = useGetDeputyCandidatesQuery(
    { startDate: values.startDate, endDate: values.endDate },
    { skip: !values.endDate },
  );
  const candidates = (onTheDates?.items ?? reviewers).filter(({ id }) => id !== values.memberId);
  const chosen = candidates.find(({ id }) => id === values.deputyId);

  return (
    <FormSheet title="Name a deputy" form={form} submitLabel="Save" onClose={onClose}>
      {isAdmin && (
        <OptionField
          name="memberId"
          label="Who is away"
          options={reviewers.map(({ id, name }) => ({
            value: id,
            label: id === member.id ? `${name} (you)` : name,
          }))}
          onChange={id => id === values.deputyId && setFieldValue('deputyId', null)}
        />
      )}
      <Columns gap="lg">
        <DateField
          name="startDate"
          label="First day"
          min={today}
          onChange={date => date > values.endDate && setFieldValue('endDate', date)}
        />
        <DateField name="endDate" label="Last day" min={values.startDate} />
      </Columns>
      <OptionField
        name="deputyId"
        label="Deputy"
        options={candidates.map(({ id, name, team, away }) => ({
          value: id,
          label: name,
          note: joinFacts(team, away && `Also ${AWAY}`),
        }))}
      />
      {chosen?.away && (
        <Callout tone="warning">
          {chosen.name} is {AWAY} too. You can name a second deputy afterwards.
        </Callout>
      )}
    </FormSheet>
  );
}
