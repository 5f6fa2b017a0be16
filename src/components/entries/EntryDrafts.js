import { formatDate } from '@awaybook/rules/format';
import { formatTimes } from '@awaybook/rules/hours/wording';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { useDrafts } from '../../hooks/useDrafts';
import { useMe } from '../../hooks/useMe';
import { discardDraft } from '../../store/drafts';
import { Section } from '../ui/Section';
import { IconAction } from '../ui/IconAction';
import { ListItem } from '../ui/ListItem';

/** Behind the form in which a draft is being typed, the list neither grows nor changes. */
function useSettledDrafts() {
  const drafts = useDrafts('entry');
  const [shown, setShown] = useState(drafts);
  if (useIsFocused() && !shallowEqual(shown, drafts)) setShown(drafts);
  return shown.filter(({ id }) => drafts.some(draft => draft.id === id));
}

/** Entries that were begun and not saved, to finish or to delete. */
export function EntryDrafts({ memberId }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { today } = useMe();
  const drafts = useSettledDrafts().filter(draft => draft.values.memberId === memberId);
  if (drafts.length === 0) return null;

  return (
    <Section title="Drafts" note="A draft does not count until you save it.">
      {drafts.map(({ id, values }) => (
        <ListItem
          key={id}
          icon="edit-3"
          title={formatDate(values.date, today)}
          subtitle={values.start && values.end ? formatTimes(values) : 'Times still to fill in'}
          chevron={false}
          onPress={() =>
            navigation.navigate('LogHours', { draftId: id, date: values.date, memberId })
          }
          actions={
            <IconAction
              icon="trash-2"
              label={`Delete the draft for ${formatDate(values.date, today)}`}
              onPress={() => dispatch(discardDraft(id))}
            />
          }
        />
      ))}
    </Section>
  );
}
