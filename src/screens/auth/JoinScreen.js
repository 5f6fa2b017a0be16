import { AuthPage } from '../../components/auth/AuthPage';
import { AcceptInvitation } from '../../components/invites/AcceptInvitation';
import { JoinForm } from '../../components/invites/JoinForm';
import { SignedInAs } from '../../components/session/SignedInAs';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { QueryState } from '../../components/ui/QueryState';
import { useGoBack } from '../../hooks/useGoBack';
import { useMe } from '../../hooks/useMe';
import { usePreviewInviteQuery } from '../../services/invites.service';

export default function JoinScreen({ route }) {
  const { code, email } = route.params ?? {};
  const { organization, alone } = useMe();
  const goBack = useGoBack();
  const preview = usePreviewInviteQuery({ code }, { skip: !code });
  const invite = preview.currentData;
  const refusal = preview.error?.status === 422 && preview.error.message;

  // People come back to Awaybook through their invitation long after they have used it.
  if (refusal && organization && !alone) {
    return (
      <AuthPage
        title={`You are in ${organization.name}`}
        intro="That invitation is no longer open, and you do not need it to sign in."
      >
        <Button title="Go to Home" onPress={goBack} />
      </AuthPage>
    );
  }

  return (
    <AuthPage
      title={invite ? `Welcome to ${invite.organizationName}` : 'Join an organization'}
      intro={
        invite &&
        `You have been invited as an ${invite.role}. Join to log your hours, ask for leave and see who is away.`
      }
      footer={<SignedInAs />}
    >
      {refusal && (
        <Callout tone="warning" title="This link no longer works">
          {refusal}
        </Callout>
      )}
      {!code || refusal ? (
        <JoinForm />
      ) : (
        <QueryState query={preview}>
          {({ organizationName }) => (
            <AcceptInvitation code={code} email={email} organizationName={organizationName} />
          )}
        </QueryState>
      )}
      {organization && (
        <Button variant="secondary" title={`Stay in ${organization.name}`} onPress={goBack} />
      )}
    </AuthPage>
  );
}
