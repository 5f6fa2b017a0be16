import { useTheme } from '../../theme/useTheme';
import { Columns } from '../ui/Columns';
import { BarChart } from './BarChart';
import { formatMeasure } from './formatMeasure';
import { useMeasures } from './useMeasures';

export function ReportCharts({ report: { leaveTypes, totals } }) {
  const { tones } = useTheme();
  const colors = {
    sickDays: tones.danger.dot,
    homeDays: tones.success.dot,
    unapprovedHours: tones.warning.dot,
  };

  // The first type stands for leave as such. Empty bars for the others would only lengthen the page.
  const shownTypes = leaveTypes.filter(({ id }, index) => index === 0 || totals.leaveDays[id] > 0);
  const measures = useMeasures(shownTypes);
  const barsIn = unit =>
    measures
      .filter(measure => measure.unit === unit)
      .map(measure => ({
        key: measure.key,
        label: measure.title,
        value: measure.of(totals),
        text: formatMeasure(measure, totals),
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
        note="Overtime and unapproved hours are part of those worked. 0.25 h is 15 minutes."
      />
    </Columns>
  );
}
