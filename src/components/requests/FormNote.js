import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Callout } from '../ui/Callout';

/** Stands by a form's button: what is in the way of sending, or else its children. */
export function FormNote({ obstacle, children }) {
  const { wide } = useLayout();
  return (
    <View style={wide && styles.beside}>
      {obstacle ? (
        <Callout tone={obstacle.tone} icon={obstacle.icon} action={obstacle.action}>
          {obstacle.message}
        </Callout>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1 } });
