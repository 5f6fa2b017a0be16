import { useSelector } from 'react-redux';
import { selectOffline } from '../store/connection';

export const useOffline = () => useSelector(selectOffline);
