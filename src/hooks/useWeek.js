import { toMinutes } from '@awaybook/rules/amounts';
import { weekRange } from '@awaybook/rules/dates';
import { tallyWeek } from '@awaybook/rules/hours/tally';
import { planDays } from '@awaybook/rules/hours/targets';
import { indexById } from '@awaybook/rules/lists';
import { useMemo } from 'react';
import { ONLY_NEWS } from '../services/api';
import { useGetRecentEntriesQuery, useGetWeekQuery } from '../services/weeks.service';
import { useDeviceEntries } from './useDeviceEntries';
import { useMe } from './useMe';

/** Stands in for a week that this device has never read, so that hours can be logged offline. */
function assumedWeek(isoWeek, memberId, { workDays, dailyHours }) {
  const workWeeks = [{ workDays, dailyMinutes: toMinutes(dailyHours) }];
  const schedule = { workWeeks, patterns: [], calendars: [] };
  const days = planDays({ schedule, records: [] }, weekRange(isoWeek));
  return {
    isoWeek,
    memberId,
    monday: days[0].date,
    status: 'draft',
    canEdit: true,
    assumed: true,
    days,
  };
}

/**
 * A week as this device knows it, its totals including the entries still to be sent. `known` adds
 * the person's recent entries of other weeks, and `ready` says that nothing more is being awaited.
 * Leave `memberId` out for one's own.
 */
export function useWeek(isoWeek, memberId) {
  const { member, organization } = useMe();
  const query = useGetWeekQuery({ isoWeek, memberId }, ONLY_NEWS);
  const recentQuery = useGetRecentEntriesQuery({ memberId }, ONLY_NEWS);
  const entries = useDeviceEntries(query.currentData, memberId);
  const recent = useDeviceEntries(recentQuery.currentData, memberId);

  const ownerId = memberId ?? member.id;
  const unreachable = query.error?.offline;
  const week = useMemo(() => {
    const answer = query.currentData;
    if (answer) return { ...answer, ...(answer.canEdit && tallyWeek(answer.days, entries)) };
    if (!unreachable) return undefined;
    const assumed = assumedWeek(isoWeek, ownerId, organization);
    return { ...assumed, ...tallyWeek(assumed.days, recent) };
  }, [query.currentData, entries, recent, unreachable, isoWeek, ownerId, organization]);

  const known = useMemo(() => {
    const { from, to } = weekRange(isoWeek);
    const elsewhere = recent.filter(entry => entry.date < from || entry.date > to);
    return [...indexById([...elsewhere, ...(week?.entries ?? [])]).values()];
  }, [isoWeek, recent, week]);

  const ready = Boolean(week && (recentQuery.currentData || recentQuery.error));
  return { query: { ...query, currentData: week }, week, known, ready };
}
