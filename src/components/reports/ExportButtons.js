import { reportFileName } from '@awaybook/rules/reports/files';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../platform/PlatformContext';
import { useDownloadReportMutation } from '../../services/reports.service';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';

function ExportButton({ kind, filters, ...props }) {
  const { saveFile } = usePlatform();
  const [download] = useDownloadReportMutation();

  const [save, busy] = useAction(async () => {
    const request = download({ kind, ...filters });
    // The file can be large, so the store lets go of it at once.
    const text = await request.unwrap().finally(request.reset);
    await saveFile({ name: reportFileName(kind, filters), mimeType: 'text/csv', text });
  });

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
