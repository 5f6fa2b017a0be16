import { DefaultTheme, findFocusedRoute, NavigationContainer } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useMe } from '../hooks/useMe';
import { usePlatform } from '../platform/PlatformContext';
import { selectExpired } from '../store/session/slice';
import { useTheme } from '../theme/useTheme';
import { ADDRESSES, addressOf, stateAt } from './addresses';
import { stageOf } from './routes';
import { StackNavigator } from './StackNavigator';

const DOCUMENT_TITLE = {
  formatter: options => [options?.title, 'Awaybook'].filter(Boolean).join(' · '),
};

/** Navigation for one person at one stage. `onMove` is told where they are, or are heading. */
function StageNavigation({ stage, startAt, onMove }) {
  const { linkPrefixes, focusScreen } = usePlatform();
  const { dark, colors } = useTheme();
  const container = useRef();
  const [initialState] = useState(() => startAt && stateAt(startAt, stage));

  const linking = useMemo(
    () => ({
      prefixes: linkPrefixes,
      config: ADDRESSES,
      getStateFromPath: address => stateAt(address, stage),
    }),
    [linkPrefixes, stage],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );

  function arrive() {
    const state = container.current.getRootState();
    onMove(stage === 'signedOut' ? findFocusedRoute(state).params?.next : addressOf(state));
    focusScreen?.();
  }

  return (
    <NavigationContainer
      ref={container}
      initialState={initialState}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={arrive}
      onStateChange={arrive}
    >
      <StackNavigator stage={stage} />
    </NavigationContainer>
  );
}

/** Starts afresh whenever the person or their organization changes, so no screen outlives them. */
export function Navigation() {
  const me = useMe();
  const expired = useSelector(selectExpired);
  const stage = stageOf(me);
  const last = useRef();

  // An address is carried through a sign-in, also one that the server asked for. Otherwise a new
  // stage begins at its first screen, and the very first at the address that opened the app.
  const carried = (last.current?.stage === 'signedOut' || expired) && last.current?.address;
  const startAt = last.current && (carried || '/');

  function remember(address) {
    const earlier = last.current?.stage === stage ? last.current.address : undefined;
    last.current = { stage, address: address ?? earlier };
  }

  return (
    <StageNavigation
      key={`${me.user?.id} ${me.member?.id}`}
      stage={stage}
      startAt={startAt}
      onMove={remember}
    />
  );
}
