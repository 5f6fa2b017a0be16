import { useGetWeekQuery } from '../../services/weeks.service';
import { HistoryList } from '../history/HistoryList';
import { WeekDays } from '../weeks/WeekDays';
import { WeekFigures } from '../weeks/WeekFigures';
import { BalanceChanges } from './BalanceChanges';
import { WhoseTurn } from './WhoseTurn';

export function WeekReview({ item: { week, isoWeek, memberId, balances } }) {
  const { currentData: inFull } = useGetWeekQuery({ isoWeek, memberId });
  return (
    <>
      <WhoseTurn reviewers={inFull?.reviewers} />
      <WeekFigures week={week} withBank={false} />
      <WeekDays week={week} />
      <BalanceChanges balances={balances} />
      <HistoryList history={inFull?.history} />
    </>
  );
}
