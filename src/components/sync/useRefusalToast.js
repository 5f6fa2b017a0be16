import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectRefusedChanges } from '../../store/queue/slice';
import { showToast } from '../ui/toast';

/** Tells the person, wherever they are, when the server has refused one of their entries. */
export function useRefusalToast() {
  const navigation = useNavigation();
  const latestId = useSelector(state => selectRefusedChanges(state).at(-1)?.id ?? '');
  const toldId = useRef(latestId);

  useEffect(() => {
    if (latestId <= toldId.current) return;
    toldId.current = latestId;
    showToast('An entry could not be saved', {
      tone: 'danger',
      action: { label: 'See why', onPress: () => navigation.navigate('NeedsAttention') },
    });
  }, [latestId, navigation]);
}
