import { isValidElement } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { memoByValue } from '../../utils/memoByValue';
import { Card } from './Card';
import { Scroller } from './Scroller';
import { Text } from './Text';

const sizeOf = ({ width, flex = 1, align }) => ({
  ...(width ? { width } : { flex }),
  alignItems: align === 'right' ? 'flex-end' : 'stretch',
});

function Cell({ column, row, onPress }) {
  const styles = useStyles();
  const value = column.render ? column.render(row) : row[column.key];
  const content = isValidElement(value) ? (
    value
  ) : (
    <Text align={column.align} style={styles.value}>
      {value}
    </Text>
  );
  return (
    <View role="cell" style={[styles.cell, sizeOf(column)]}>
      {onPress ? (
        <Pressable role="button" onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        content
      )}
    </View>
  );
}

/** A pointer can press anywhere on the row; keyboards and screen readers use its first cell. */
const TableRow = memoByValue(function TableRow({ columns, row, onPress }) {
  const styles = useStyles();
  const style = [styles.row, styles.ruled];
  const cells = columns.map((column, index) => (
    <Cell key={column.key} column={column} row={row} onPress={index === 0 && onPress} />
  ));
  if (!onPress)
    return (
      <View role="row" style={style}>
        {cells}
      </View>
    );
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ hovered, pressed }) => [style, (hovered || pressed) && styles.shaded]}
    >
      {cells}
    </Pressable>
  );
});

export function Table({
  label,
  columns,
  rows,
  keyOf = (row, index) => row.id ?? index,
  onRowPress,
  minWidth,
}) {
  const styles = useStyles();
  return (
    <Card>
      <Scroller horizontal contentContainerStyle={[styles.sideways, { minWidth }]}>
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[styles.row, styles.shaded]}>
            {columns.map(column => (
              <View
                key={column.key}
                role={column.title ? 'columnheader' : 'cell'}
                style={[styles.cell, styles.heading, sizeOf(column)]}
              >
                <Text variant="label" align={column.align} lines={3}>
                  {column.title}
                </Text>
                {column.unit ? <Text variant="caption">{column.unit}</Text> : null}
              </View>
            ))}
          </View>
          {rows.map((row, index) => (
            <TableRow
              key={keyOf(row, index)}
              columns={columns}
              row={row}
              onPress={onRowPress && (() => onRowPress(row))}
            />
          ))}
        </View>
      </Scroller>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  sideways: { width: '100%' },
  table: { flex: 1 },
  row: { minHeight: TARGET, flexDirection: 'row', paddingHorizontal: space.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  shaded: { backgroundColor: colors.hover },
  cell: { justifyContent: 'center', padding: space.sm },
  heading: { justifyContent: 'flex-end', paddingVertical: space.md },
  value: { fontSize: 14, fontVariant: ['tabular-nums'] },
}));
