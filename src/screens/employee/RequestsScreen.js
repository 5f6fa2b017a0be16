import { APPROVED_STATUSES } from '@awaybook/rules/coverage';
import { WAITING_STATUSES } from '@awaybook/rules/requests/states';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Drafts } from '../../components/requests/Drafts';
import { RequestDetail } from '../../components/requests/RequestDetail';
import { RequestRow } from '../../components/requests/RequestRow';
import { DRAFT_KIND } from '../../components/requests/useRequestForm';
import { Button } from '../../components/ui/Button';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { ListDetail } from '../../components/ui/ListDetail';
import { Page } from '../../components/ui/Page';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useDrafts } from '../../hooks/useDrafts';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { itemsOf, pagingOf } from '../../services/paging';
import { useGetRequestQuery, useGetRequestsInfiniteQuery } from '../../services/requests.service';

const FILTERS = [
  { label: 'All', value: undefined },
  { label: 'Waiting', value: WAITING_STATUSES.join() },
  { label: 'Approved', value: APPROVED_STATUSES.join() },
  { label: 'Rejected', value: 'rejected' },
];

function NoRequests({ status }) {
  const { label } = FILTERS.find(filter => filter.value === status);
  return status ? (
    <BlankSlate
      icon="filter"
      title={`No ${label.toLowerCase()} requests`}
      message="Choose All to see the others."
    />
  ) : (
    <BlankSlate
      icon="sun"
      title="No requests yet"
      message="Your leave, home days and sick reports will be listed here. Start with Request leave."
    />
  );
}

export default function RequestsScreen({ navigation, route }) {
  const { wide } = useLayout();
  const { alone } = useMe();
  const [status, setStatus] = useState();
  const drafts = useDrafts(DRAFT_KIND);
  const list = useGetRequestsInfiniteQuery({ status });
  const requests = itemsOf(list.currentData);
  const chosenId = route.params?.id ?? (wide ? requests[0]?.id : undefined);
  const chosen = useGetRequestQuery(chosenId ?? skipToken);

  const choose = id => navigation.setParams({ id });
  const open = id => (wide ? choose(id) : navigation.navigate('Request', { id }));
  const hasNone = !status && requests.length === 0 && !list.isLoading;

  const rows = (
    <>
      {!hasNone && !alone && (
        <SegmentedControl label="Show" options={FILTERS} value={status} onChange={setStatus} />
      )}
      <PagedList
        {...pagingOf(list)}
        label="Requests"
        items={requests}
        header={drafts.length > 0 && !status && <Drafts drafts={drafts} />}
        empty={<QueryState query={list}>{() => <NoRequests status={status} />}</QueryState>}
        renderItem={request => (
          <RequestRow
            request={request}
            chevron={!wide}
            selected={request.id === chosenId}
            onPress={() => open(request.id)}
          />
        )}
      />
    </>
  );

  return (
    <Page
      title="My requests"
      scroll={false}
      actions={
        <Button
          small={!wide}
          variant="secondary"
          icon="thermometer"
          title="Report sick"
          onPress={() => navigation.navigate('ReportSick')}
        />
      }
      footer={
        <Button
          icon="plus"
          title="Request leave"
          onPress={() => navigation.navigate('RequestLeave')}
        />
      }
    >
      {hasNone ? (
        rows
      ) : (
        <ListDetail
          list={rows}
          detail={chosenId && <RequestDetail query={chosen} onDeleted={() => choose()} />}
          detailTitle={
            (chosen.currentData ?? requests.find(({ id }) => id === chosenId))?.leaveTypeName ??
            'Request'
          }
          placeholder={null}
          onCloseDetail={wide ? undefined : () => choose()}
        />
      )}
    </Page>
  );
}
