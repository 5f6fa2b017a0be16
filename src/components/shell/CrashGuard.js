import { Component } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from '../ui/Button';
import { BlankSlate } from '../ui/BlankSlate';

const FAULT = {
  icon: 'alert-triangle',
  title: 'Something went wrong',
  message: 'Everything that you saved is safe.',
};
const NOT_LOADED = {
  icon: 'wifi-off',
  title: 'This could not be loaded',
  message: 'Check your connection. Everything that you saved is safe.',
};

function Crashed({ notLoaded, onRetry, onLeave }) {
  // In a browser only a reload fetches a screen again that failed to arrive.
  const { reload = onRetry } = usePlatform();
  return (
    <View role="alert" style={useStyles().crashed}>
      <BlankSlate {...(notLoaded ? NOT_LOADED : FAULT)}>
        <Button title="Try again" onPress={reload} />
        {onLeave && <Button title="Go back" variant="quiet" onPress={onLeave} />}
      </BlankSlate>
    </View>
  );
}

/** Shows a way out in place of children that have crashed. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError(error) {
    return { crashed: true, notLoaded: error?.notLoaded };
  }

  retry = () => this.setState({ crashed: false });

  render() {
    const { children, onLeave } = this.props;
    if (!this.state.crashed) return children;
    return <Crashed notLoaded={this.state.notLoaded} onRetry={this.retry} onLeave={onLeave} />;
  }
}

const useStyles = makeStyles(({ colors }) => ({
  crashed: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
