import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { makeStyles } from '../../theme/makeStyles';
import { Hairline } from './Hairline';
import { Spinner } from './Spinner';

/** A list of any length, drawn as one group. It asks for more as its end comes into view. */
export function PagedList({
  items,
  renderItem,
  keyOf = item => item.id,
  onMore,
  hasMore,
  loadingMore,
  header,
  empty,
  onRefresh,
  label,
}) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  const renderRow = ({ item, index }) => (
    <View
      style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}
    >
      {index > 0 && <Hairline />}
      {renderItem(item, index)}
    </View>
  );

  return (
    <View role="group" aria-label={label} style={styles.list}>
      <FlashList
        data={items}
        renderItem={renderRow}
        keyExtractor={item => String(keyOf(item))}
        onEndReached={hasMore && !loadingMore ? () => onMore() : undefined}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={empty}
        ListFooterComponent={
          <View style={styles.footer}>{loadingMore ? <Spinner label="Loading more" /> : null}</View>
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  list: { flex: 1 },
  header: { gap: space.lg, paddingBottom: space.lg },
  footer: { paddingVertical: space.sm },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
