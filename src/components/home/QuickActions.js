import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ACTIONS = [
  { screen: 'LogHours', title: 'Log hours', icon: 'clock', variant: 'primary' },
  { screen: 'RequestLeave', title: 'Request leave', icon: 'sun', variant: 'secondary' },
  { screen: 'ReportSick', title: 'Report sick', icon: 'thermometer', variant: 'secondary' },
];

function Tile({ title, icon, variant, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const main = variant === 'primary';
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, main && styles.main]}
      activeStyle={main ? styles.mainActive : styles.active}
    >
      <Icon name={icon} size={22} color={main ? colors.onAccent : colors.accent} />
      <Text variant="label" align="center" style={main ? styles.mainTitle : styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The three things that people come for: tiles for the thumb, buttons on a desktop. */
export function QuickActions() {
  const navigation = useNavigation();
  const Action = useLayout().wide ? Button : Tile;
  return (
    <Stack row gap="sm" align="stretch">
      {ACTIONS.map(({ screen, ...action }) => (
        <Action key={screen} {...action} onPress={() => navigation.navigate(screen)} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 2,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.accentSoft },
  title: { color: colors.ink },
  main: { borderColor: colors.accent, backgroundColor: colors.accent },
  mainActive: { backgroundColor: colors.accentStrong },
  mainTitle: { color: colors.onAccent },
}));
