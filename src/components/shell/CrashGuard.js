import { Component } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

function Crashed({ onRetry, onLeave }) {
  // In a browser only a reload fetches a screen again that failed to arrive.
  const { reload = onRetry } = usePlatform();
  return (
    <View role="alert" style={useStyles().crashed}>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message="Everything that you saved is safe."
      >
        <Button title="Try again" onPress={reload} />
        {onLeave && <Button title="Go back" variant="quiet" onPress={onLeave} />}
      </EmptyState>
    </View>
  );
}

/** Shows a way out in place of children that have crashed. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  retry = () => this.setState({ crashed: false });

  render() {
    const { children, onLeave } = this.props;
    return this.state.crashed ? <Crashed onRetry={this.retry} onLeave={onLeave} /> : children;
  }
}

const useStyles = makeStyles(({ colors }) => ({
  crashed: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
