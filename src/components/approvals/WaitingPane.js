import { useState } from 'react';
import { useGetApprovalsInfiniteQuery } from '../../services/approvals.service';
import { pagingOf } from '../../services/paging';
import { ListDetail } from '../ui/ListDetail';
import { QueryState } from '../ui/QueryState';
import { ApproveSeveralSheet } from './ApproveSeveralSheet';
import { keyOf } from './asSeen';
import { LatestDecision } from './Decision';
import { DecisionButtons } from './DecisionButtons';
import { ItemFrame } from './ItemFrame';
import { RequestReview } from './RequestReview';
import { useOpenItem } from './useOpenItem';
import { WaitingList } from './WaitingList';
import { WeekReview } from './WeekReview';

function Queue({ paging, empty }) {
  const [decidedKeys, setDecidedKeys] = useState([]);
  const [several, setSeveral] = useState(null);
  // What was just decided leaves at once, ahead of the list's next load.
  const items = paging.items.filter(each => !decidedKeys.includes(keyOf(each)));
  const { item, paused, missing, open, close, moveOn } = useOpenItem(items);

  function afterDecision() {
    setDecidedKeys(keys => [...keys, keyOf(item)]);
    moveOn();
  }

  const reviewing = item && {
    detailKey: item.id,
    detailTitle: item.memberName,
    detail: (
      <ItemFrame item={item}>
        {item.week ? <WeekReview item={item} /> : <RequestReview item={item} />}
      </ItemFrame>
    ),
    detailFooter: (
      <DecisionButtons key={item.id} item={item} paused={paused} onDecided={afterDecision} />
    ),
  };
  const lookingUp = missing && {
    detailTitle: missing.lookup.currentData ? 'No longer waiting' : 'Approval',
    detail: (
      <QueryState query={missing.lookup}>{() => <LatestDecision id={missing.id} />}</QueryState>
    ),
  };
  const list = (
    <WaitingList
      paging={{ ...paging, items }}
      shown={item}
      empty={empty}
      onOpen={open}
      onApproveSeveral={setSeveral}
    />
  );
  const detail = reviewing || lookingUp;

  return (
    <>
      {items.length > 0 || detail ? (
        <ListDetail {...detail} list={list} onCloseDetail={close} />
      ) : (
        empty
      )}
      {several && <ApproveSeveralSheet items={several} onClose={() => setSeveral(null)} />}
    </>
  );
}

export function WaitingPane({ filters, empty }) {
  const query = useGetApprovalsInfiniteQuery(filters);
  return (
    <QueryState query={query}>{() => <Queue paging={pagingOf(query)} empty={empty} />}</QueryState>
  );
}
