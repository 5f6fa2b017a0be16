import { useAction } from '../../hooks/useAction';
import { useEditAccountMutation } from '../../services/account.service';
import { Section } from '../ui/Section';
import { Toggle } from '../ui/Toggle';

export function EmailNotices({ account }) {
  const [editAccount] = useEditAccountMutation();
  const [choose] = useAction(emailNotices => editAccount({ emailNotices }).unwrap());
  return (
    <Section
      padded
      title="E-mails"
      note="E-mails about your password and signing in are always sent."
    >
      <Toggle
        label="E-mail me what’s new"
        note="Requests, decisions and reminders. They reach your Awaybook inbox either way."
        value={account.emailNotices}
        onChange={choose}
      />
    </Section>
  );
}
