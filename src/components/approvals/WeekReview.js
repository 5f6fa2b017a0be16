import { useGetWeekQuery } from '../../services/weeks.service';
import { HistoryList } from '../history/HistoryList';
import { QueryState } from '../ui/QueryState';
import { WeekDays } from '../weeks/WeekDays';
import { WeekFigures } from '../weeks/WeekFigures';
import { BalanceChanges } from './BalanceChanges';
import { WhoseTurn } from './WhoseTurn';

export function WeekReview({ item: { isoWeek, memberId, balances } }) {
  return (
    <QueryState query={useGetWeekQuery({ isoWeek, memberId })}>
      {week => (
        <>
          <WhoseTurn reviewers={week.reviewers} />
          <WeekFigures week={week} withBank={false} />
          <WeekDays week={week} />
          <BalanceChanges balances={balances} />
          <HistoryList history={week.history} />
        </>
      )}
    </QueryState>
  );
}
