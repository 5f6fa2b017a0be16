import { useLayout } from '../../hooks/useLayout';
import { useOffline } from '../../hooks/useOffline';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { PagedList } from '../ui/PagedList';
import { Stack } from '../ui/Stack';
import { keyOf } from './asSeen';
import { WaitingRow } from './ItemRow';
import { whatOf } from './itemWords';
import { useTicks } from './useTicks';

export function WaitingList({ paging, shown, empty, onOpen, onApproveSeveral }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const offline = useOffline();
  const ticks = useTicks(paging.items);
  const several = paging.items.length > 1;

  const tickBox = item => ({
    leading: (
      <Checkbox
        hideLabel
        label={`Select ${item.memberName}, ${whatOf(item)}`}
        checked={ticks.has(item)}
        onChange={on => ticks.set(item, on)}
      />
    ),
    // A phone has no room for both the box and the monogram.
    ...(!wide && { left: null }),
  });

  return (
    <>
      {several && (
        <Stack row justify="space-between" style={styles.bar}>
          <Checkbox label="Select all" checked={ticks.all} onChange={ticks.setAll} />
          {ticks.ticked.length > 0 && (
            <Button
              small
              icon="check"
              title={`Approve ${ticks.ticked.length}`}
              disabled={offline}
              onPress={() => onApproveSeveral(ticks.ticked)}
            />
          )}
        </Stack>
      )}
      <PagedList
        {...paging}
        label="Waiting"
        keyOf={keyOf}
        empty={empty}
        renderItem={item => (
          <WaitingRow
            item={item}
            selected={item === shown}
            onPress={() => onOpen(item)}
            {...(several && tickBox(item))}
          />
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingLeft: space.lg, marginBottom: -space.xs },
}));
