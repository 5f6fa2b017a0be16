import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { Card } from './Card';
import { Hairline } from './Hairline';
import { Link } from './Link';
import { Text } from './Text';

/** A titled card whose children are lines with hairlines between, or loose content if `padded`. */
export function Section({ title, action, note, padded, children }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title || action ? (
        <View style={styles.head}>
          <Text variant="label" heading={title && 2} style={styles.title}>
            {title}
          </Text>
          {action ? (
            <Link small title={action.label} onPress={action.onPress} style={styles.action} />
          ) : null}
        </View>
      ) : null}
      {rows.length > 0 && (
        <Card padded={padded}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && !padded && <Hairline />}
              {row}
            </Fragment>
          ))}
        </Card>
      )}
      {note ? (
        <Text variant="caption" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space, text }) => ({
  section: { gap: space.sm },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
    zIndex: 1,
  },
  title: { flex: 1 },
  // Full height for the thumb, without making this heading taller than its neighbours.
  action: { marginVertical: (text.label.lineHeight - TARGET) / 2, alignItems: 'flex-end' },
  note: { paddingHorizontal: space.xs },
}));
