import isEqual from 'fast-deep-equal';
import { useContext } from 'react';
import { useSelector } from 'react-redux';
import { InFront } from '../navigation/layerContexts';

const unchanged = () => true;

/** Like useSelector, but compares by value, and holds still while another screen is in front. */
export const useSelectorInFront = selector =>
  useSelector(selector, useContext(InFront) ? isEqual : unchanged);
