import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useGetPastDecisionsInfiniteQuery } from '../../services/approvals.service';
import { pagingOf } from '../../services/paging';
import { lookOfAction } from '../history/historyActions';
import { BlankSlate } from '../ui/BlankSlate';
import { ListDetail } from '../ui/ListDetail';
import { PagedList } from '../ui/PagedList';
import { QueryState } from '../ui/QueryState';
import { Status } from '../ui/Status';
import { Decision } from './Decision';
import { ItemRow } from './ItemRow';

export function DecidedPane({ filters, noMatch }) {
  const query = useGetPastDecisionsInfiniteQuery(filters);
  const { wide } = useLayout();
  const paging = pagingOf(query);
  const [chosenId, setChosenId] = useState(null);
  const chosen =
    paging.items.find(({ decisionId }) => decisionId === chosenId) ??
    (wide ? paging.items[0] : undefined);

  function renderRow(decision) {
    const { label, tone } = lookOfAction(decision.action);
    return (
      <ItemRow
        item={decision}
        selected={decision === chosen}
        onPress={() => setChosenId(decision.decisionId)}
      >
        <Status tone={tone} label={filters.scope ? `${label} by ${decision.actorName}` : label} />
      </ItemRow>
    );
  }

  const empty = noMatch || (
    <BlankSlate
      icon="archive"
      title="No decisions yet"
      message="What you approve or reject is kept here."
    />
  );

  return (
    <QueryState query={query}>
      {() =>
        paging.items.length === 0 ? (
          empty
        ) : (
          <ListDetail
            list={
              <PagedList
                {...paging}
                label="Decided"
                keyOf={decision => decision.decisionId}
                renderItem={renderRow}
              />
            }
            detail={chosen && <Decision decision={chosen} />}
            detailTitle={chosen?.memberName}
            onCloseDetail={wide ? undefined : () => setChosenId(null)}
          />
        )
      }
    </QueryState>
  );
}
