import { useMe } from '../../hooks/useMe';
import { Form } from '../form/Form';
import { FormError } from '../form/FormError';
import { SubmitButton } from '../form/SubmitButton';
import { useForm } from '../form/useForm';
import { Callout } from '../ui/Callout';
import { useJoin } from './useJoin';

/** The one button for someone who has followed an invitation's link. */
export function AcceptInvitation({ code, email, organizationName }) {
  const { user } = useMe();
  const join = useJoin();
  const form = useForm({ initialValues: {}, onSubmit: () => join({ code }) });

  if (email && email !== user.email) {
    return (
      <Callout tone="warning" title="This invitation is for another address">
        It was sent to {email}. Sign out and open its link again, or ask your admin to invite{' '}
        {user.email}.
      </Callout>
    );
  }
  return (
    <Form form={form}>
      <FormError />
      <SubmitButton title={`Join ${organizationName}`} />
    </Form>
  );
}
