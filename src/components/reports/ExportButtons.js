import { reportFileName } from '@awaybook/rules/reports/files';
import { StyleSheet } from 'react-native';
import { useCsvDownload } from '../../hooks/useCsvDownload';
import { useDownloadReportMutation } from '../../services/reports.service';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';

function ExportButton({ kind, filters, ...props }) {
  const [download] = useDownloadReportMutation();

  const [save, busy] = useCsvDownload(reportFileName(kind, filters), () =>
    download({ kind, ...filters }),
  );

  return <Button {...props} icon="download" busy={busy} onPress={save} style={styles.button} />;
}

export function ExportButtons({ filters }) {
  return (
    <Stack row gap="sm">
      <ExportButton kind="payroll" title="Payroll CSV" variant="secondary" filters={filters} />
      <ExportButton kind="report" title="Export CSV" filters={filters} />
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
