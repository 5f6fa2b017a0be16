import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useApproveSeveralMutation } from '../../services/approvals.service';
import { putFirst } from '../../utils/putFirst';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { TitledSheet } from '../ui/TitledSheet';
import { Status } from '../ui/Status';
import { Text } from '../ui/Text';
import { asSeen, keyOf } from './asSeen';
import { ItemRow, WaitingRow } from './ItemRow';
import { warningsOf } from './itemWords';

/** A last look at the ticked items, and then how each of them fared. Whatever needs care leads. */
export function ApproveSeveralSheet({ items, onClose }) {
  const [approveSeveral] = useApproveSeveralMutation();
  const [outcomes, setOutcomes] = useState(null);
  const [approve, approving] = useAction(async () => {
    const { results } = await approveSeveral({ items: items.map(asSeen) }).unwrap();
    setOutcomes(results.map((result, index) => ({ ...result, item: items[index] })));
  });

  const asking = () => ({
    title: items.length === 1 ? 'Approve this one?' : `Approve these ${items.length}?`,
    footer: <Button title={`Approve ${items.length}`} busy={approving} onPress={approve} />,
    rows: putFirst(items, item => warningsOf(item).length > 0).map(item => (
      <WaitingRow key={keyOf(item)} item={item} />
    )),
  });
  const reporting = () => ({
    title: `${outcomes.filter(({ approved }) => approved).length} of ${items.length} approved`,
    footer: <Button variant="secondary" title="Done" onPress={onClose} />,
    rows: putFirst(outcomes, ({ error }) => error).map(({ item, error }) => (
      <ItemRow key={keyOf(item)} item={item}>
        <Status label={error ? 'Not approved' : 'Approved'} tone={error ? 'danger' : 'success'} />
        {error && <Text variant="small">{error.message}</Text>}
      </ItemRow>
    )),
  });

  const { rows, ...frame } = outcomes ? reporting() : asking();
  return (
    <TitledSheet {...frame} onClose={() => approving || onClose()}>
      <Section>{rows}</Section>
    </TitledSheet>
  );
}
