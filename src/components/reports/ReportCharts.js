import { formatAmount } from '@awaybook/rules/format';
import { measuresOf } from '@awaybook/rules/reports/measures';
import { useTheme } from '../../theme/useTheme';
import { Columns } from '../ui/Columns';
import { BarChart } from './BarChart';

export function ReportCharts({ report: { leaveTypes, totals } }) {
  const { tones } = useTheme();
  const colors = {
    sickDays: tones.danger.dot,
    homeDays: tones.neutral.dot,
    unapprovedHours: tones.warning.dot,
  };

  const barsIn = unit =>
    measuresOf(leaveTypes)
      .filter(measure => measure.unit === unit)
      .map(measure => ({
        key: measure.key,
        label: measure.title,
        value: measure.of(totals),
        text: formatAmount(measure.of(totals), unit),
        color: measure.color ?? colors[measure.key],
      }));

  return (
    <Columns>
      <BarChart
        title="Leave, sickness and home days"
        bars={barsIn('days')}
        note="Leave counts once it is approved."
      />
      <BarChart
        title="Hours"
        bars={barsIn('hours')}
        note="Hours worked include overtime, and hours in weeks that are not yet approved."
      />
    </Columns>
  );
}
