import { useState } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { useRequestActions } from './useRequestActions';

export function RequestActions({ request, onDeleted }) {
  const offline = useOffline();
  const actions = useRequestActions(request, onDeleted);
  const [opened, setOpened] = useState(null);
  return (
    <>
      {actions.length > 0 && (
        <Section note={offline && 'Changing this needs a connection.'}>
          {!offline &&
            actions.map(({ name, icon, title, subtitle, danger, onPress, Sheet }) => (
              <ListItem
                key={name}
                icon={icon}
                title={title}
                subtitle={subtitle}
                danger={danger}
                onPress={onPress ?? (() => setOpened({ Sheet }))}
              />
            ))}
        </Section>
      )}
      {opened && <opened.Sheet request={request} onClose={() => setOpened(null)} />}
    </>
  );
}
