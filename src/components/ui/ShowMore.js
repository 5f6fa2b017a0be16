import { Button } from '../ui/Button';

/** Loads the next page of an infinite query, if it has one. */
export function ShowMore({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      title="Show more"
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
