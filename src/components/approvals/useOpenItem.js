import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { useLayout } from '../../hooks/useLayout';
import { useGetApprovalsInfiniteQuery } from '../../services/approvals.service';
import { itemsOf } from '../../services/paging';
import { keyOf } from './asSeen';

const DOUBLE_CLICK_MS = 500;

/**
 * The item whose details are open: the one in the address, listed or not. With none there, a
 * desktop opens one by itself, and after a decision the one that follows. That one is `paused` for
 * a moment, so that a double click cannot decide it unseen.
 */
export function useOpenItem(items) {
  const navigation = useNavigation();
  const id = useRoute().params?.item;
  const { wide } = useLayout();
  const [offer, setOffer] = useState({});
  const [kind, setKind] = useState(null);

  // One sick record can be listed twice, as a cancellation and as a give-back.
  const linked = items.filter(each => each.id === id);
  const listed = linked.find(each => each.kind === kind) ?? linked[0];
  const lookup = useGetApprovalsInfiniteQuery({ id }, { skip: !id || Boolean(listed) });
  const offered = wide && offer ? items.find(each => each.id === offer.id) ?? items[0] : undefined;
  const item = id ? listed ?? itemsOf(lookup.currentData)[0] : offered;
  const key = item && keyOf(item);
  const settledKey = useDebounced(key, DOUBLE_CLICK_MS);

  function leaveFor(nextOffer) {
    setOffer(nextOffer);
    navigation.setParams({ item: undefined });
  }

  return {
    item,
    paused: !id && key !== settledKey,
    missing: id && !item ? { id, lookup } : null,
    open(chosen) {
      setKind(chosen.kind);
      navigation.setParams({ item: chosen.id });
    },
    close: () => leaveFor(null),
    moveOn: () => leaveFor({ id: items[items.indexOf(item) + 1]?.id }),
  };
}
