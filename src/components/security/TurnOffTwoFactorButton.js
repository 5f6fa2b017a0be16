import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import {
  useGetMemberTwoFactorQuery,
  useTurnOffMemberTwoFactorMutation,
} from '../../services/twoFactor.service';
import { Button } from '../ui/Button';

/** Lets an admin help a colleague who is locked out. Shows only where there is something to turn off. */
export function TurnOffTwoFactorButton({ member, ...props }) {
  const me = useMe();
  const skip = !me.isAdmin || member.id === me.member.id;
  const twoFactor = useGetMemberTwoFactorQuery(member.id, { skip }).currentData;
  const [send] = useTurnOffMemberTwoFactorMutation();
  const [turnOff, busy] = useAction(() => send(member.id).unwrap(), {
    ask: {
      title: 'Turn off two-factor?',
      message: `Do this only if ${member.name} is locked out and has asked you in person. Their password alone will sign them in, and they will be told by e-mail.`,
      confirmLabel: 'Turn off',
      danger: true,
    },
    done: 'Two-factor turned off',
  });

  if (!twoFactor?.enabled) return null;
  return (
    <Button
      variant="secondary"
      icon="shield-off"
      title="Turn off two-factor"
      busy={busy}
      onPress={turnOff}
      {...props}
    />
  );
}
