import { isOfferedType } from '@awaybook/rules/balances/leaveTypes';
import { skipToken } from '@reduxjs/toolkit/query';
import { FormLoader } from '../../components/form/FormLoader';
import { LeaveForm } from '../../components/requests/leaveForm/LeaveForm';
import { DRAFT_KIND } from '../../components/requests/useRequestForm';
import { showToast } from '../../components/ui/toast';
import { useDraft } from '../../hooks/useDraft';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { useGetRequestQuery } from '../../services/requests.service';

const BLANK = { startDate: null, endDate: null, startHalf: false, endHalf: false, reason: '' };

/** `earlier` is the request whose dates are being changed, or which is being asked again. */
function defaultsFor({ replacesId, ...params }, { earlier, types, me }) {
  const { memberId, leaveTypeId } = earlier ?? params;
  const { startDate, endDate, startHalf, endHalf, reason } = earlier ?? BLANK;
  const keepsType = replacesId || types.some(type => type.id === leaveTypeId);
  return {
    memberId: memberId === me.member.id ? undefined : memberId,
    leaveTypeId: keepsType ? leaveTypeId : types[0]?.id,
    replacesId,
    startDate,
    endDate,
    startHalf,
    endHalf,
    reason,
  };
}

export default function RequestLeaveScreen({ navigation, route: { params = {} } }) {
  const me = useMe();
  const draft = useDraft(DRAFT_KIND, params.draftId);
  const { replacesId } = draft.values ?? params;
  const earlierId = replacesId ?? params.againId;
  const earlier = useGetRequestQuery(earlierId ?? skipToken);
  const allTypes = useGetLeaveTypesQuery();
  const types = allTypes.data?.items.filter(
    type => type.kind !== 'sick' && isOfferedType(type, me.organization),
  );

  function onSent({ id, memberId, kind, status, leaveTypeName }) {
    showToast(status === 'approved' ? `${leaveTypeName} booked` : 'Request sent');
    // The new request's page offers an approver a deputy. After Ask again, Back would show the old one.
    const mayNeedDeputy =
      memberId === me.member.id && kind === 'leave' && me.isApprover && me.needsReviewer;
    if (mayNeedDeputy || params.againId) navigation.replace('Request', { id });
    else navigation.goBack();
  }

  return (
    <FormLoader title="Request leave" size="large" queries={[allTypes, earlierId && earlier]}>
      {() => (
        <LeaveForm
          draft={draft}
          types={types}
          defaults={defaultsFor(params, { earlier: earlier.data, types, me })}
          replaced={replacesId && earlier.data}
          onSent={onSent}
        />
      )}
    </FormLoader>
  );
}
