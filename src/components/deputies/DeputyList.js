import { formatRange } from '@awaybook/rules/format';
import { groupBy } from '@awaybook/rules/lists';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useOffline } from '../../hooks/useOffline';
import { useRemoveDeputyMutation } from '../../services/deputies.service';
import { Monogram } from '../ui/Monogram';
import { Section } from '../ui/Section';
import { IconAction } from '../ui/IconAction';
import { ListItem } from '../ui/ListItem';
import { Status } from '../ui/Status';

const TITLES = { mine: 'Your deputies', me: 'You stand in for', others: 'Other deputies' };

function partIn({ memberId, deputyId }, member) {
  if (memberId === member.id) return 'mine';
  return deputyId === member.id ? 'me' : 'others';
}

function RemoveButton({ cover, dates }) {
  const offline = useOffline();
  const [removeDeputy] = useRemoveDeputyMutation();
  const [remove] = useAction(() => removeDeputy(cover.id).unwrap(), {
    ask: {
      title: 'Remove this deputy?',
      message: `${cover.deputyName} will no longer stand in on ${dates}.`,
      confirmLabel: 'Remove',
      danger: true,
    },
    done: 'Deputy removed',
  });
  return (
    <IconAction
      icon="trash-2"
      label={`Remove ${cover.deputyName} as deputy, ${dates}`}
      disabled={offline}
      onPress={remove}
    />
  );
}

function DeputyRow({ cover, part }) {
  const { isAdmin, today } = useMe();
  const name = part === 'me' ? cover.memberName : cover.deputyName;
  const dates = formatRange(cover.startDate, cover.endDate, today);
  return (
    <ListItem
      left={<Monogram name={name} />}
      title={part === 'others' ? `${name} for ${cover.memberName}` : name}
      subtitle={dates}
      actions={(isAdmin || part === 'mine') && <RemoveButton cover={cover} dates={dates} />}
    >
      {cover.startDate <= today && <Status label="Standing in now" tone="success" />}
    </ListItem>
  );
}

export function DeputyList({ deputies }) {
  const { member } = useMe();
  const byPart = groupBy(deputies, cover => partIn(cover, member));
  return Object.keys(TITLES)
    .filter(part => byPart.has(part))
    .map(part => (
      <Section key={part} title={TITLES[part]}>
        {byPart.get(part).map(cover => (
          <DeputyRow key={cover.id} cover={cover} part={part} />
        ))}
      </Section>
    ));
}
