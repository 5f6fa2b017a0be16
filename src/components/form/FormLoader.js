import { QueryState } from '../ui/QueryState';
import { FormPage } from './FormPage';

/** Holds a form's place until the queries that fill it in have answered. */
export function FormLoader({ queries, children, ...page }) {
  const awaited = queries.find(query => query && query.data === undefined);
  if (!awaited) return children();
  return (
    <FormPage {...page}>
      <QueryState query={awaited}>{() => null}</QueryState>
    </FormPage>
  );
}
