import { useState } from 'react';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { STARTING_POINTS } from './startingPoints';
import { TypeSheet } from './TypeSheet';

/** Offers the starting points that are not in use yet, then opens the editor on the chosen one. */
export function NewTypeSheets({ types, onClose }) {
  const [chosen, setChosen] = useState(null);
  if (chosen) return <TypeSheet type={chosen} onClose={onClose} />;

  const taken = new Set(types.map(({ name }) => name.toLowerCase()));
  const points = STARTING_POINTS.filter(({ type }) => !taken.has(type.name.toLowerCase()));
  return (
    <Sheet
      title="Add a leave type"
      subtitle="Pick a starting point. You can change everything."
      onClose={onClose}
    >
      <Group>
        {points.map(({ icon, summary, type }) => (
          <Row
            key={type.name}
            icon={icon}
            title={type.name || 'Something else'}
            subtitle={summary}
            onPress={() => setChosen(type)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
