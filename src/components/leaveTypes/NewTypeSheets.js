import { useState } from 'react';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { TitledSheet } from '../ui/TitledSheet';
import { STARTING_POINTS } from './startingPoints';
import { TypeSheet } from './TypeSheet';

/** Offers the starting points that are not in use yet, then opens the editor on the chosen one. */
export function NewTypeSheets({ types, onClose }) {
  const [chosen, setChosen] = useState(null);
  if (chosen) return <TypeSheet type={chosen} onClose={onClose} />;

  const taken = new Set(types.map(({ name }) => name.toLowerCase()));
  const points = STARTING_POINTS.filter(({ type }) => !taken.has(type.name.toLowerCase()));
  return (
    <TitledSheet
      title="Add a leave type"
      subtitle="Pick a starting point. You can change everything."
      onClose={onClose}
    >
      <Section>
        {points.map(({ icon, summary, type }) => (
          <ListItem
            key={type.name}
            icon={icon}
            title={type.name || 'Something else'}
            subtitle={summary}
            onPress={() => setChosen(type)}
          />
        ))}
      </Section>
    </TitledSheet>
  );
}
