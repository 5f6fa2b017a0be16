import { Fragment, isValidElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Hairline } from './Hairline';
import { Text } from './Text';

export function Facts({ items }) {
  const styles = useStyles();
  return items.filter(Boolean).map(({ label, value }, index) => (
    <Fragment key={label}>
      {index > 0 && <Hairline />}
      <View style={styles.fact}>
        <Text tone="soft">{label}</Text>
        <View style={styles.value}>
          {isValidElement(value) ? value : <Text variant="strong">{value ?? '–'}</Text>}
        </View>
      </View>
    </Fragment>
  ));
}

const useStyles = makeStyles(({ space }) => ({
  // A value too long to stand beside its label drops under it.
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { maxWidth: '100%' },
}));
