import { useContext, useState } from 'react';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FormContext } from './FormContext';

/** Keeps rare settings out of the way. It opens by itself when one of `names` has an error. */
export function FoldAway({ title = 'More settings', names = [], children }) {
  const styles = useStyles();
  const form = useContext(FormContext);
  const [open, setOpen] = useState(false);
  if (!open && names.some(name => form.errorAt(name))) setOpen(true);
  return (
    <Stack gap="sm">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <Text variant="strong" tone="accent">
          {title}
        </Text>
        <FeatherIcon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" />
      </Touchable>
      {open && <Stack>{children}</Stack>}
    </Stack>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  toggle: {
    minHeight: TARGET,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
}));
