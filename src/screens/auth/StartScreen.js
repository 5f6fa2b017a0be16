import { useState } from 'react';
import { AuthPage } from '../../components/auth/AuthPage';
import { JoinForm } from '../../components/invites/JoinForm';
import { CreateOrganizationForm } from '../../components/organization/CreateOrganizationForm';
import { SignedInAs } from '../../components/session/SignedInAs';
import { Callout } from '../../components/ui/Callout';
import { QueryState } from '../../components/ui/QueryState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import {
  useGetFormerOrganizationQuery,
  useGetTimeZonesQuery,
} from '../../services/organization.service';

const WAYS = [
  { value: 'create', label: 'Create one' },
  { value: 'join', label: 'Join with a code' },
];

export default function StartScreen() {
  const [way, setWay] = useState('create');
  const timeZones = useGetTimeZonesQuery();
  const former = useGetFormerOrganizationQuery().data?.name;

  return (
    <AuthPage
      title="Your organization"
      intro="Create one for your team, or just for yourself. If your workplace uses Awaybook already, join it."
      footer={<SignedInAs />}
    >
      {former && (
        <Callout title={`Your access to ${former} has ended`}>
          If that is a mistake, ask an admin there to reactivate you.
        </Callout>
      )}
      <SegmentedControl label="Create or join" options={WAYS} value={way} onChange={setWay} />
      {way === 'join' ? (
        <JoinForm />
      ) : (
        <QueryState query={timeZones}>
          {zones => <CreateOrganizationForm zones={zones} />}
        </QueryState>
      )}
    </AuthPage>
  );
}
