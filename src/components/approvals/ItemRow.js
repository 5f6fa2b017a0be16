import { useMe } from '../../hooks/useMe';
import { Monogram } from '../ui/Monogram';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Lozenge } from '../ui/Lozenge';
import { notesOf, warningsOf, whatOf, whenOf } from './itemWords';

/** Whose item it is, what and when. */
export function ItemRow({ item, ...props }) {
  const { today } = useMe();
  return (
    <ListItem
      left={<Monogram name={item.memberName} />}
      title={item.memberName}
      subtitle={`${whatOf(item)}\n${whenOf(item, today)}`}
      {...props}
    />
  );
}

export function WaitingRow({ item, ...props }) {
  const { today } = useMe();
  const tags = [
    ...warningsOf(item).map(label => ({ label, tone: 'warning', icon: 'alert-triangle' })),
    ...notesOf(item, today).map(label => ({ label })),
  ];
  return (
    <ItemRow item={item} {...props}>
      {tags.length > 0 && (
        <Stack row wrap gap="xs">
          {tags.map(tag => (
            <Lozenge key={tag.label} {...tag} />
          ))}
        </Stack>
      )}
    </ItemRow>
  );
}
