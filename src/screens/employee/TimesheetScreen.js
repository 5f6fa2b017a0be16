import { isIsoWeek, isoWeekOf } from '@awaybook/rules/dates';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { useState } from 'react';
import { EntryDrafts } from '../../components/entries/EntryDrafts';
import { HistoryList } from '../../components/history/HistoryList';
import { AttentionCallout } from '../../components/sync/AttentionCallout';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { Stack } from '../../components/ui/Stack';
import { EditableDays } from '../../components/weeks/EditableDays';
import { FillWeek } from '../../components/weeks/FillWeek';
import { HoursExplained } from '../../components/weeks/HoursExplained';
import { SubmitWeekSheet } from '../../components/weeks/SubmitWeekSheet';
import { WeekDays } from '../../components/weeks/WeekDays';
import { WeekFigures } from '../../components/weeks/WeekFigures';
import { hasMainButton, WeekMainButton } from '../../components/weeks/WeekMainButton';
import { WeekStanding } from '../../components/weeks/WeekStanding';
import { WeekStepper } from '../../components/weeks/WeekStepper';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useReadEverythingAgain } from '../../hooks/useReadEverythingAgain';
import { useWeek } from '../../hooks/useWeek';

// In a narrower window the side column has no room for three figures.
const OVERVIEW_ASIDE_FROM = 1150;

/** Left to the form in the current week; else the first day that still lacks hours. */
function dateToLog({ isoWeek, days }, today) {
  if (isoWeek === isoWeekOf(today)) return undefined;
  return (days.find(day => day.targetMinutes && !day.workedMinutes) ?? days[0]).date;
}

/** One's own timesheet or, with `memberId`, that of someone whom one reviews. */
export default function TimesheetScreen({ navigation, route: { name, params = {} } }) {
  const { member, today } = useMe();
  const { wide, width } = useLayout();
  const isoWeek = isIsoWeek(params.week) ? params.week : isoWeekOf(today);
  const memberId = params.memberId === member.id ? undefined : params.memberId;
  const { query, week, known, ready } = useWeek(isoWeek, memberId);
  const [submitting, setSubmitting] = useState(false);

  const isOpen = Boolean(week) && !isLocked(week.status);
  const logHours = () =>
    navigation.navigate('LogHours', { date: dateToLog(week, today), memberId });

  const renderOverview = () => (
    <>
      <WeekFigures week={week} withBank={false} />
      {isOpen && ready && !week.assumed && (
        <FillWeek week={week} known={known} memberId={memberId} />
      )}
      <EntryDrafts memberId={memberId} />
    </>
  );
  const renderWeek = () => (
    <Columns weights={[5, 3]}>
      <Stack>
        <WeekStanding week={week} />
        {width < OVERVIEW_ASIDE_FROM && renderOverview()}
        {week.canEdit ? <EditableDays week={week} memberId={memberId} /> : <WeekDays week={week} />}
      </Stack>
      <Stack gap={20}>
        {width >= OVERVIEW_ASIDE_FROM && renderOverview()}
        <HoursExplained week={week} memberId={memberId} />
        <HistoryList history={week.history} />
      </Stack>
    </Columns>
  );

  return (
    <Page
      title="Timesheet"
      subtitle={memberId && week?.memberName}
      back={name === 'MemberTimesheet'}
      onRefresh={useReadEverythingAgain()}
      actions={
        isOpen && (
          <Button
            small={!wide}
            variant="secondary"
            icon="plus"
            title="Log hours"
            onPress={logHours}
          />
        )
      }
      footer={
        hasMainButton(week) && <WeekMainButton week={week} onSubmit={() => setSubmitting(true)} />
      }
    >
      <AttentionCallout />
      <WeekStepper
        isoWeek={isoWeek}
        status={!week?.assumed && week?.status}
        onChange={next => navigation.setParams({ week: next })}
      />
      <QueryState query={query}>{renderWeek}</QueryState>
      {submitting && week ? (
        <SubmitWeekSheet week={week} memberId={memberId} onClose={() => setSubmitting(false)} />
      ) : null}
    </Page>
  );
}
