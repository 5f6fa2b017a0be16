import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';

export const Hairline = memo(function Hairline() {
  return <View style={useStyles().line} />;
});

const useStyles = makeStyles(({ colors, space }) => ({
  line: { height: StyleSheet.hairlineWidth, marginLeft: space.lg, backgroundColor: colors.line },
}));
