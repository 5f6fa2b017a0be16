import { useLayout } from '../../hooks/useLayout';
import { useOffline } from '../../hooks/useOffline';
import { makeStyles } from '../../theme/makeStyles';
import { memoByValue } from '../../utils/memoByValue';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { PagedList } from '../ui/PagedList';
import { Stack } from '../ui/Stack';
import { keyOf } from './asSeen';
import { WaitingRow } from './ItemRow';
import { whatOf } from './itemWords';
import { useTicks } from './useTicks';

const TickableRow = memoByValue(function TickableRow({ ticked, onTick, ...props }) {
  const { wide } = useLayout();
  if (!onTick) return <WaitingRow {...props} />;

  const label = `Select ${props.item.memberName}, ${whatOf(props.item)}`;
  return (
    <WaitingRow
      {...props}
      leading={<Checkbox hideLabel label={label} checked={ticked} onChange={onTick} />}
      // A phone has no room for both the box and the monogram.
      {...(!wide && { left: null })}
    />
  );
});

export function WaitingList({ paging, shown, empty, onOpen, onApproveSeveral }) {
  const styles = useStyles();
  const offline = useOffline();
  const ticks = useTicks(paging.items);
  const several = paging.items.length > 1;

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
          <TickableRow
            item={item}
            selected={item === shown}
            onPress={() => onOpen(item)}
            ticked={ticks.has(item)}
            onTick={several ? on => ticks.set(item, on) : undefined}
          />
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingLeft: space.lg, marginBottom: -space.xs },
}));
