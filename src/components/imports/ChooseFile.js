import { useCsvDownload } from '../../hooks/useCsvDownload';
import { useGetImportTemplateMutation } from '../../services/imports.service';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { BlankSlate } from '../ui/BlankSlate';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';

const COLUMNS = [
  ['Name', 'The only one that is needed. First name and Last name work too.'],
  ['E-mail', 'A member with the same address is updated, never added twice.'],
  ['Team', 'Or Department. New teams are created.'],
  ['Role', 'Employee, Approver or Admin.'],
  ['Approver', 'Or Manager: a name or an e-mail address.'],
  ['Start date', 'Someone who joined this year gets their share of the allowance.'],
  ['Holiday calendar', 'Or Country, where people have different holidays.'],
  ['Annual leave', 'Days in a full year. Any leave type with an allowance can have a column.'],
  [
    'Annual leave left',
    'Days not yet taken, applied only once. Include leave that is planned for later: it is deducted when you record it here.',
  ],
];

export function ChooseFile({ onChoose, busy }) {
  const [getTemplate] = useGetImportTemplateMutation();
  const [download, downloading] = useCsvDownload('awaybook-members.csv', getTemplate);

  return (
    <Columns>
      <Card>
        <BlankSlate
          icon="upload"
          title="Bring the list that you already have"
          message="An Excel (.xlsx) or CSV file with a row for each person who works for you now. You see how it was read before anything is saved, and nobody is invited yet."
        >
          <Button title="Choose a file" busy={busy} onPress={onChoose} />
          <Button
            variant="quiet"
            icon="download"
            title="Download a template"
            busy={downloading}
            onPress={download}
          />
        </BlankSlate>
      </Card>
      <Section note="Columns can be in any order. Others are ignored, and an empty cell changes nothing.">
        {COLUMNS.map(([title, subtitle]) => (
          <ListItem key={title} title={title} subtitle={subtitle} />
        ))}
      </Section>
    </Columns>
  );
}
