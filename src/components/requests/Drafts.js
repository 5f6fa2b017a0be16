import { describeDates } from '@awaybook/rules/requests/wording';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useColleagueName } from '../../hooks/useColleagueName';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { discardDraft, keepDraft } from '../../store/drafts';
import { joinFacts } from '../../utils/joinFacts';
import { Section } from '../ui/Section';
import { IconAction } from '../ui/IconAction';
import { ListItem } from '../ui/ListItem';
import { showToast } from '../ui/toast';
import { KindBadge } from './KindBadge';

function DraftRow({ draft }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { today } = useMe();
  const { values } = draft;
  const name = useColleagueName(values.memberId);
  const type = useGetLeaveTypesQuery().data?.items.find(({ id }) => id === values.leaveTypeId);
  const title = values.startDate ? describeDates(values, today) : 'No dates yet';
  const screen = type?.kind === 'sick' ? 'ReportSick' : 'RequestLeave';

  const [restore] = useAction(() => dispatch(keepDraft(draft)));
  const [discard] = useAction(async () => {
    await dispatch(discardDraft(draft.id));
    showToast('Draft deleted', { action: { label: 'Undo', onPress: restore } });
  });

  return (
    <ListItem
      left={<KindBadge kind="draft" />}
      title={title}
      subtitle={joinFacts(
        values.replacesId ? 'New dates' : type?.name,
        name && `for ${name}`,
        'Not sent',
      )}
      chevron={false}
      onPress={() => navigation.navigate(screen, { draftId: draft.id })}
      actions={<IconAction icon="trash-2" label={`Delete draft: ${title}`} onPress={discard} />}
    />
  );
}

export function Drafts({ drafts }) {
  return (
    <Section title="Drafts">
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}
