import { FormLoader } from '../../components/form/FormLoader';
import { DRAFT_KIND } from '../../components/requests/useRequestForm';
import { SickForm } from '../../components/sickness/SickForm';
import { useDraft } from '../../hooks/useDraft';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';

const NO_END = { expectedEndDate: null, startHalf: false, endHalf: false, reason: '' };

export default function ReportSickScreen({ route: { params = {} } }) {
  const { today } = useMe();
  const draft = useDraft(DRAFT_KIND, params.draftId);
  const allTypes = useGetLeaveTypesQuery();
  const types = allTypes.data?.items.filter(type => type.kind === 'sick' && !type.archived);
  return (
    <FormLoader title="Report sick" queries={[allTypes]}>
      {() => (
        <SickForm
          draft={draft}
          types={types}
          defaults={{
            ...NO_END,
            memberId: params.memberId,
            leaveTypeId: types[0].id,
            startDate: today,
          }}
        />
      )}
    </FormLoader>
  );
}
