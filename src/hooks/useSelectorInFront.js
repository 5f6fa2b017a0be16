import { useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';

const unchanged = () => true;

/** Like useSelector, but compares by value, and holds still while another screen is in front. */
export const useSelectorInFront = selector =>
  useSelector(selector, useIsFocused() ? isEqual : unchanged);
