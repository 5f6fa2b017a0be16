import { useState } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { useRequestActions } from './useRequestActions';

export function RequestActions({ request, onDeleted }) {
  const offline = useOffline();
  const actions = useRequestActions(request, onDeleted);
  const [opened, setOpened] = useState(null);
  return (
    <>
      {actions.length > 0 && (
        <Group note={offline && 'Changing this needs a connection.'}>
          {!offline &&
            actions.map(({ name, icon, title, subtitle, danger, onPress, Sheet }) => (
              <Row
                key={name}
                icon={icon}
                title={title}
                subtitle={subtitle}
                danger={danger}
                onPress={onPress ?? (() => setOpened({ Sheet }))}
              />
            ))}
        </Group>
      )}
      {opened && <opened.Sheet request={request} onClose={() => setOpened(null)} />}
    </>
  );
}
