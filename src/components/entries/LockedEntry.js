import { weekLocked } from '@awaybook/rules/errors/hours';
import { formatDate } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { FormPage } from '../form/FormPage';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Section';
import { EntryLine } from '../weeks/EntryLine';

/** An entry of a locked week, in full, with the reason why it can't be edited. */
export function LockedEntry({ entry, status, subtitle }) {
  const { today } = useMe();
  return (
    <FormPage title="Locked entry" subtitle={subtitle}>
      <Callout tone="warning" icon="lock">
        {weekLocked(status).message}
      </Callout>
      <Section title={formatDate(entry.date, today)}>
        <EntryLine entry={entry} />
      </Section>
    </FormPage>
  );
}
