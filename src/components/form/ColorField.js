import { View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { makeStyles } from '../../theme/makeStyles';
import { SWATCHES, TARGET } from '../../theme/tokens';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { asField } from './asField';

function Swatches({ label, value, onChange, disabled }) {
  const styles = useStyles();
  const current = value?.toUpperCase();
  const isOffered = !current || SWATCHES.some(swatch => swatch.value === current);
  const swatches = isOffered
    ? SWATCHES
    : [...SWATCHES, { value: current, label: 'Current colour' }];
  return (
    <Stack row wrap gap={0} role="radiogroup" aria-label={label}>
      {swatches.map(swatch => (
        <Touchable
          key={swatch.value}
          role="radio"
          label={swatch.label}
          aria-checked={swatch.value === current}
          disabled={disabled}
          onPress={() => onChange(swatch.value)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: swatch.value }]}>
            {swatch.value === current && <FeatherIcon name="check" color={inkOn(current)} />}
          </View>
        </Touchable>
      ))}
    </Stack>
  );
}

export const ColorField = asField(Swatches);

const useStyles = makeStyles(({ radius }) => ({
  target: {
    width: TARGET,
    height: TARGET,
    padding: 5,
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
