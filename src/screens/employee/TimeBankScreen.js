import { firstBankMonday } from '@awaybook/rules/balances/timeBank';
import { formatDate, formatHours } from '@awaybook/rules/format';
import { BalanceSum } from '../../components/balances/BalanceSum';
import { BalanceTools } from '../../components/balances/BalanceTools';
import { BankStatement } from '../../components/balances/BankStatement';
import { BookButton } from '../../components/balances/BookButton';
import { StatementLayout } from '../../components/balances/StatementLayout';
import { UncountedWeeks } from '../../components/balances/UncountedWeeks';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Section } from '../../components/ui/Section';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { ListItem } from '../../components/ui/ListItem';
import { useMe } from '../../hooks/useMe';
import { useGetTimeBankQuery } from '../../services/balances.service';

function Bank({ bank }) {
  const { today, organization, isAdmin } = useMe();
  const since = formatDate(firstBankMonday(bank.from), today);
  const day = formatHours(organization.dailyHours);
  const aside = (
    <>
      {isAdmin && <BalanceTools member={bank} balances={[bank]} />}
      <Section>
        <ListItem
          icon="book-open"
          title="How it works"
          subtitle={`From ${since}, each approved week adds the hours worked over its target. A short week takes hours out, and so does time off in lieu.`}
        />
        <ListItem
          icon="help-circle"
          title="Is this overtime?"
          subtitle={`No. Overtime is the time past ${day} on a single day. The time bank looks at the whole week, so a long day and a short day cancel out.`}
        />
      </Section>
    </>
  );
  return (
    <StatementLayout aside={aside}>
      <BalanceSum balance={bank} />
      <BankStatement bank={bank} />
      <UncountedWeeks bank={bank} />
    </StatementLayout>
  );
}

export default function TimeBankScreen({ navigation, route }) {
  const { memberId } = route.params ?? {};
  const { isAdmin } = useMe();
  const query = useGetTimeBankQuery({ memberId });
  const notStarted = (
    <BlankSlate
      icon="clock"
      title="The time bank has not been started"
      message="It saves the hours worked over each week’s target, to be taken as time off or paid out. An admin chooses the date it runs from."
      action={
        isAdmin && { label: 'Choose a date', onPress: () => navigation.navigate('Organization') }
      }
    />
  );
  return (
    <Page
      back
      title="Time bank"
      subtitle={memberId && query.data?.memberName}
      footer={query.data?.bookable && <BookButton balance={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {bank => (bank.from ? <Bank bank={bank} /> : notStarted)}
      </QueryState>
    </Page>
  );
}
