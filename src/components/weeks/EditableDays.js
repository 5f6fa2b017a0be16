import { isLocked } from '@awaybook/rules/hours/weekStates';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLayout } from '../../hooks/useLayout';
import { useDeleteEntry } from '../entries/useDeleteEntry';
import { SwipeableEntry } from './SwipeableEntry';
import { WeekDays } from './WeekDays';

/** The week's days, in which entries are added, opened and deleted. */
export function EditableDays({ week, memberId }) {
  const navigation = useNavigation();
  const { wide } = useLayout();
  const remove = useDeleteEntry();
  const open = params => navigation.navigate('LogHours', { ...params, memberId });
  const locked = isLocked(week.status);
  const explains = !locked && !wide && week.entries.length > 0;

  // The gesture root is here and not around the app, which keeps its library out of the first load.
  return (
    <GestureHandlerRootView style={styles.root}>
      <WeekDays
        week={week}
        Entry={SwipeableEntry}
        onAdd={locked ? undefined : date => open({ date })}
        onOpen={({ id, date }) => open({ id, date })}
        onDelete={locked ? undefined : remove}
        note={explains && 'Tap an entry to change it, or swipe it left to delete it.'}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
