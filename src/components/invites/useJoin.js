import { useConfirm } from '../../hooks/useConfirm';
import { useMe } from '../../hooks/useMe';
import { useAcceptInviteMutation } from '../../services/invites.service';

/** Accepts an invitation. Someone alone in an organization of their own is asked to give it up. */
export function useJoin() {
  const { organization } = useMe();
  const confirm = useConfirm();
  const [accept] = useAcceptInviteMutation();

  return async ({ code }) => {
    const { error } = await accept({ code });
    if (!error) return;
    if (error.code !== 'confirm_deletion') throw error;

    const agreed = await confirm({
      title: `Delete ${organization.name} and join?`,
      message: `An account can be in one organization only. ${organization.name} is deleted for good, with all the hours and leave recorded in it.`,
      confirmLabel: 'Delete and join',
      danger: true,
    });
    if (agreed) await accept({ code, deleteMyOrganization: true }).unwrap();
  };
}
