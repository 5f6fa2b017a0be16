import { messageOf } from '../../utils/messageOf';
import { Callout } from './Callout';
import { BlankSlate } from './BlankSlate';
import { Spinner } from './Spinner';

/**
 * The loading, failed and offline states of a query. Data already loaded stays when a refresh
 * fails. `keepPrevious` also keeps it while another argument loads, as a search should.
 */
export function QueryState({ query, offlineMessage, keepPrevious, children }) {
  const { error, isFetching, refetch } = query;
  const showsAny = !('currentData' in query) || (keepPrevious && !error);
  const data = showsAny ? query.data : query.currentData;
  const offline = error?.offline;
  const retry = { label: 'Try again', onPress: refetch };

  if (data !== undefined) {
    return (
      <>
        {/* Being offline is said once, by the app's banner. */}
        {error && !offline ? (
          <Callout tone="warning" action={retry}>
            This may be out of date. {messageOf(error)}
          </Callout>
        ) : null}
        {children(data)}
      </>
    );
  }
  if (!error || isFetching) return <Spinner />;
  if (offline) {
    const message = offlineMessage ?? 'It will load as soon as you are back online.';
    return (
      <BlankSlate
        icon="wifi-off"
        title="This needs a connection"
        message={message}
        action={retry}
      />
    );
  }
  return (
    <BlankSlate
      icon="alert-circle"
      title="This could not be loaded"
      message={messageOf(error)}
      action={retry}
    />
  );
}
