import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ACTIONS = [
  {
    screen: 'LogHours',
    title: 'Log hours',
    hint: 'Add a day or a shift',
    icon: 'clock',
    main: true,
  },
  {
    screen: 'RequestLeave',
    title: 'Request leave',
    onBehalf: 'Record leave',
    hint: 'Or a day at home',
    icon: 'sun',
  },
  {
    screen: 'ReportSick',
    title: 'Report sick',
    onBehalf: 'Record sickness',
    hint: 'No approval needed',
    icon: 'thermometer',
  },
];

function Tile({ action, memberId }) {
  const { screen, hint, icon, main } = action;
  const title = (memberId && action.onBehalf) || action.title;
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { wide } = useLayout();
  const onTile = main && styles.onMain;

  return (
    <Touchable
      label={title}
      onPress={() => navigation.navigate(screen, memberId && { memberId })}
      style={[styles.tile, wide && styles.wideTile, main && styles.main]}
      activeStyle={main ? styles.mainActive : styles.active}
    >
      <FeatherIcon name={icon} size={22} color={main ? colors.onAccent : colors.accent} />
      {wide ? (
        <View style={styles.words}>
          <Text variant="heading" style={onTile}>
            {title}
          </Text>
          <Text variant="small" style={onTile}>
            {hint}
          </Text>
        </View>
      ) : (
        <Text variant="label" align="center" style={[styles.title, onTile]}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

/** The three things that people come for. With `memberId`, done on that person's behalf. */
export function QuickActions({ memberId }) {
  return (
    <Stack row gap={useLayout().wide ? 'lg' : 'sm'} align="stretch">
      {ACTIONS.map(action => (
        <Tile key={action.screen} action={action} memberId={memberId} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  wideTile: { flexDirection: 'row', gap: 14, paddingHorizontal: space.lg, paddingVertical: 18 },
  active: { backgroundColor: colors.accentSoft },
  words: { flex: 1 },
  title: { color: colors.ink },
  main: { borderColor: colors.accent, backgroundColor: colors.accent },
  mainActive: { backgroundColor: colors.accentStrong },
  onMain: { color: colors.onAccent },
}));
