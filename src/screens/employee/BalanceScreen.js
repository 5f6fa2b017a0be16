import { leaveYearName, leaveYearOf, leaveYearRange } from '@awaybook/rules/balances/leaveYears';
import { formatAs } from '@awaybook/rules/format';
import { LIMITS } from '@awaybook/rules/limits';
import { BalanceSum } from '../../components/balances/BalanceSum';
import { BalanceTools } from '../../components/balances/BalanceTools';
import { BookButton } from '../../components/balances/BookButton';
import { ExpiryWarning } from '../../components/balances/ExpiryWarning';
import { Statement } from '../../components/balances/Statement';
import { StatementLayout } from '../../components/balances/StatementLayout';
import { useStatementRows } from '../../components/balances/useStatementRows';
import { YearNotes } from '../../components/balances/YearNotes';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { Stepper } from '../../components/ui/Stepper';
import { useMe } from '../../hooks/useMe';
import { useGetBalanceQuery } from '../../services/balances.service';

function YearBalance({ balance }) {
  const { isAdmin } = useMe();
  const rows = useStatementRows(balance);
  const { name, expiring, useBy } = balance;
  const aside = (
    <>
      <YearNotes balance={balance} />
      {isAdmin && <BalanceTools member={balance} balances={[balance]} />}
    </>
  );
  return (
    <StatementLayout aside={aside}>
      <BalanceSum balance={balance} />
      {expiring > 0 && (
        <ExpiryWarning name={name} warning={{ days: expiring, date: useBy, carried: true }} />
      )}
      <Statement rows={rows} />
    </StatementLayout>
  );
}

export default function BalanceScreen({ navigation, route }) {
  const { leaveTypeId, memberId } = route.params;
  const { today, organization } = useMe();
  const startMonth = organization.leaveYearStartMonth;
  const current = leaveYearOf(today, startMonth);
  const inReach = each => Math.abs(each - current) <= LIMITS.yearsFromToday;
  const asked = Number.parseInt(route.params.year, 10);
  const year = inReach(asked) ? asked : current;
  const query = useGetBalanceQuery({ leaveTypeId, memberId, year });

  const { from, to } = leaveYearRange(year, startMonth);
  const stepTo = other =>
    other !== year && inReach(other) ? () => navigation.setParams({ year: `${other}` }) : undefined;

  return (
    <Page
      back
      title={query.data?.name ?? 'Balance'}
      subtitle={memberId && query.data?.memberName}
      footer={query.data?.bookable && <BookButton balance={query.data} />}
      onRefresh={query.refetch}
    >
      <Stepper
        title={leaveYearName(year, startMonth)}
        caption={`${formatAs(from, 'd MMM')} – ${formatAs(to, 'd MMM')}`}
        unit="year"
        onPrevious={stepTo(year - 1)}
        onNext={stepTo(year + 1)}
        onReset={stepTo(current)}
        resetLabel="This year"
      />
      <QueryState query={query}>{balance => <YearBalance balance={balance} />}</QueryState>
    </Page>
  );
}
