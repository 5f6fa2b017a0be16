import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Mark } from '../brand/Mark';

/** Carries the launch screen on for the moment that it takes to learn who is signed in. */
export function Launch() {
  return (
    <View accessible role="progressbar" aria-label="Opening Awaybook" style={useStyles().launch}>
      <Mark size={56} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
