import { useDispatch } from 'react-redux';
import { api } from '../services/api';
import { woke } from '../store/connection';

/** For pulling to refresh a screen of many queries. Resolves when all have answered. */
export function useReadEverythingAgain() {
  const dispatch = useDispatch();
  return () => {
    dispatch(woke());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
