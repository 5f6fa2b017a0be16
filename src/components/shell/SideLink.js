import { CommonActions, useLinkProps } from '@react-navigation/native';
import { routeNamed } from '../../navigation/routes';
import { makeStyles } from '../../theme/makeStyles';
import { CountBadge } from '../ui/CountBadge';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SideLink({ place: { name, label, icon }, current, count }) {
  const styles = useStyles();
  const tone = current ? 'accent' : 'soft';
  const link = useLinkProps({
    href: `/${routeNamed(name).path}`,
    action: CommonActions.navigate(name),
  });
  return (
    <Touchable
      {...link}
      label={count ? `${label}, ${count} waiting` : undefined}
      aria-current={current ? 'page' : undefined}
      hitSlop={2}
      style={[styles.link, current && styles.current]}
      activeStyle={current ? styles.current : undefined}
    >
      <FeatherIcon name={icon} tone={tone} />
      <Text variant={current ? 'heading' : 'strong'} tone={tone} lines={1} style={styles.label}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  link: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  current: { backgroundColor: colors.accentSoft },
  label: { flex: 1, fontSize: 14 },
}));
