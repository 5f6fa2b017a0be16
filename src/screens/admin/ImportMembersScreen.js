import { formatPeople } from '@awaybook/rules/format';
import { ChooseFile } from '../../components/imports/ChooseFile';
import { ImportDone } from '../../components/imports/ImportDone';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { useImport } from '../../components/imports/useImport';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { usePlatform } from '../../platform/PlatformContext';
import { messageOf } from '../../utils/messageOf';

function CurrentStep({ steps }) {
  const { pickFile, serverUrl } = usePlatform();
  if (!pickFile) {
    return (
      <BlankSlate
        icon="monitor"
        title="Import in a web browser"
        message={`Open ${serverUrl} on the computer that has the spreadsheet, and go to Settings.`}
      />
    );
  }
  if (steps.saved) return <ImportDone saved={steps.saved} />;
  if (steps.preview) return <ImportPreview steps={steps} />;
  return <ChooseFile onChoose={steps.chooseFile} busy={steps.reading} />;
}

function buttonsFor({ preview: { counts, rows }, reading, saving, chooseFile, save }) {
  return (
    <>
      <Button
        variant="secondary"
        title="Change file"
        busy={reading}
        disabled={saving}
        onPress={chooseFile}
      />
      <Button
        title={`Import ${formatPeople(rows.length)}`}
        disabled={counts.problem > 0 || counts.unchanged === rows.length || reading}
        busy={saving}
        onPress={save}
      />
    </>
  );
}

export default function ImportMembersScreen() {
  const steps = useImport();
  return (
    <Page
      back
      title="Import a spreadsheet"
      subtitle={steps.file?.name}
      footer={steps.preview && !steps.saved && buttonsFor(steps)}
    >
      {steps.error && <Callout tone="danger">{messageOf(steps.error)}</Callout>}
      <CurrentStep steps={steps} />
    </Page>
  );
}
