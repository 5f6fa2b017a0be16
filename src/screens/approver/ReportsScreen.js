import { isDate } from '@awaybook/rules/dates';
import { ExportButtons } from '../../components/reports/ExportButtons';
import { periodsAround } from '../../components/reports/periods';
import { ReportCharts } from '../../components/reports/ReportCharts';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { ReportPeople } from '../../components/reports/ReportPeople';
import { UnapprovedWarning } from '../../components/reports/UnapprovedWarning';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { useMe } from '../../hooks/useMe';
import { useGetReportQuery } from '../../services/reports.service';

export default function ReportsScreen({ navigation, route: { params = {} } }) {
  const { today, isAdmin } = useMe();
  const { from, to } = isDate(params.from) && isDate(params.to) ? params : periodsAround(today)[0];
  const filters = { from, to, teamId: params.teamId };
  const query = useGetReportQuery(filters, { refetchOnMountOrArgChange: true });
  const rangeError = query.error?.fields?.from ?? query.error?.fields?.to;

  const show = report =>
    report.rows.length > 0 ? (
      <>
        <UnapprovedWarning hours={report.totals.unapprovedHours} to={to} />
        <ReportCharts report={report} />
        <ReportPeople key={report.rows.length} report={report} />
      </>
    ) : (
      <BlankSlate
        icon="bar-chart-2"
        title="Nobody to report on"
        message={
          isAdmin
            ? 'Try other dates or another team.'
            : 'Your reports cover the people whom you approve. Try other dates or another team.'
        }
      />
    );

  return (
    <Page
      back
      title="Reports"
      subtitle={isAdmin ? undefined : 'The people whom you approve'}
      onRefresh={query.refetch}
      footer={query.currentData?.rows.length > 0 && <ExportButtons filters={filters} />}
    >
      <ReportFilters filters={filters} rangeError={rangeError} onChange={navigation.setParams} />
      {!rangeError && <QueryState query={query}>{show}</QueryState>}
    </Page>
  );
}
