import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DECISION_WORDS } from './itemWords';
import { RejectSheet } from './RejectSheet';
import { useDecide } from './useDecide';

export function DecisionButtons({ item, paused, onDecided }) {
  const offline = useOffline();
  const decide = useDecide();
  const [toReject, setToReject] = useState(null);
  const words = DECISION_WORDS[item.kind];
  const [approve, approving] = useAction(() => decide(item, { accept: true }).then(onDecided), {
    done: words.approved,
  });
  const both = { disabled: offline || paused, style: styles.button };

  return (
    <>
      {offline && <Text variant="small">Deciding needs a connection.</Text>}
      <Stack row gap="sm" align="stretch">
        <Button {...both} variant="danger" title={words.no} onPress={() => setToReject(item)} />
        <Button {...both} title={words.yes} busy={approving} onPress={approve} />
      </Stack>
      {toReject && (
        <RejectSheet item={toReject} onRejected={onDecided} onClose={() => setToReject(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, minWidth: 120 } });
