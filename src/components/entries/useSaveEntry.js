import { isoWeekOf } from '@awaybook/rules/dates';
import { findFocusedRoute, useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { useMe } from '../../hooks/useMe';
import { StepAside } from '../../navigation/layerContexts';
import { storeEntry } from '../../store/queue/actions';
import { nextPaint } from '../../utils/nextPaint';
import { timesheetRoute } from '../weeks/timesheetRoute';

/** A phone slides its form away to show what lies beneath; a browser has it drawn already. */
function isDrawnBeneath([name, { week, memberId }], { routes, index }, today) {
  if (Platform.OS !== 'web') return false;
  const { name: beneath, params = {} } = findFocusedRoute({ routes, index: index - 1 }) ?? {};
  const shownWeek = params.week ?? isoWeekOf(today);
  return beneath === name && params.memberId === memberId && shownWeek === week;
}

/**
 * `save` stores a form's values on the device, and goes to the week in which they now show. That
 * move takes a while, so first the form steps aside for that week, or else learns the `savedId`.
 */
export function useSaveEntry({ entry, memberId, draft }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const stepAside = useContext(StepAside);
  const { today } = useMe();
  const [savedId, setSavedId] = useState();

  async function uncoverWeek({ release }) {
    stepAside(true);
    release();
    // A resumed draft is listed there too.
    if (draft?.values) draft.discard();
    await nextPaint();
  }

  // The release draws the screens beneath again, which the word need not wait for.
  async function saySaved({ entryId, release }) {
    setSavedId(entryId);
    await nextPaint();
    release();
  }

  async function save(values) {
    if (savedId) return;
    const stored = await dispatch(storeEntry({ values, entry, memberId }));
    const timesheet = timesheetRoute(isoWeekOf(values.date), memberId);
    const confirm = isDrawnBeneath(timesheet, navigation.getState(), today)
      ? uncoverWeek
      : saySaved;
    await confirm(stored);
    draft?.discard();
    navigation.popTo(...timesheet);
  }
  return { save, savedId };
}
