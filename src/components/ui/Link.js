import { useLinkProps } from '@react-navigation/native';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

function TextButton({ title, small, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.link, style]} activeStyle={styles.active}>
      {({ hovered }) => (
        <Text
          variant={small ? 'label' : 'strong'}
          style={[styles.title, hovered && styles.underlined]}
        >
          {title}
        </Text>
      )}
    </Touchable>
  );
}

function ScreenLink({ screen, params, ...props }) {
  return <TextButton {...props} {...useLinkProps({ screen, params })} />;
}

/** With `screen` it is a real link in the browser; with `onPress`, a button that looks like one. */
export function Link({ onPress, ...props }) {
  return props.screen ? (
    <ScreenLink {...props} />
  ) : (
    <TextButton {...props} onPress={() => onPress()} />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  link: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', borderRadius: radius.sm },
  active: { backgroundColor: 'transparent' },
  title: { color: colors.accent },
  underlined: { textDecorationLine: 'underline' },
}));
