import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { TitledSheet } from '../../components/ui/TitledSheet';
import { useTheme } from '../../theme/useTheme';

/** Android has a dialog of its own. Opening it again on a later render would reset it. */
function AndroidPicker({ options, onPick, onClose }) {
  const latest = useRef(null);
  latest.current = { options, onPick, onClose };
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...latest.current.options,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, moment) => latest.current.onPick(moment),
      onDismiss: () => latest.current.onClose(),
      onError: () => latest.current.onClose(),
    });
  }, []);
  return null;
}

/** iOS has only the control, which reports every turn of a wheel. */
function IosPicker({ title, options, onPick, onClose }) {
  const { colors } = useTheme();
  const [moment, setMoment] = useState(options.value);
  return (
    <TitledSheet
      size="small"
      title={title}
      onClose={onClose}
      footer={<Button title="Done" onPress={() => onPick(moment)} />}
    >
      <DateTimePicker
        {...options}
        value={moment}
        onValueChange={(_event, chosen) => setMoment(chosen)}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        // Monday first and a 24-hour clock, like the rest of the app.
        locale="en-GB"
        accentColor={colors.accent}
        style={styles.picker}
      />
    </TitledSheet>
  );
}

export const SystemPicker = props =>
  Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
