import { tooLarge } from '@awaybook/rules/errors/general';
import { LIMITS } from '@awaybook/rules/limits';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../platform/PlatformContext';
import { useImportMembersMutation, usePreviewImportMutation } from '../../services/imports.service';

const toUpload = ({ bytes, dateOrder, columns }) => ({
  bytes,
  dateOrder,
  columns: columns.map(({ index, field }) => `${index}=${field}`).join() || undefined,
});

const headingsOf = ({ preview }) =>
  preview.columns.map(({ index, heading }) => index + heading).join();

/**
 * The steps of an import. A `file` and its `preview` only ever change together, so what is saved
 * is what was shown. `error` says why a chosen file could not be read at all.
 */
export function useImport() {
  const { pickFile } = usePlatform();
  const [previewImport] = usePreviewImportMutation();
  const [importMembers] = useImportMembersMutation();
  const [state, setState] = useState({});

  const read = async file => ({ file, preview: await previewImport(toUpload(file)).unwrap() });

  /** A corrected file keeps the answers that were given about it. */
  async function readPicked(picked) {
    if (picked.size > LIMITS.importBytes) throw tooLarge(LIMITS.importBytes);
    const bytes = await picked.arrayBuffer();
    const fresh = await read({ name: picked.name, bytes, columns: [] });
    const isCorrection =
      picked.name === state.file?.name && headingsOf(state) === headingsOf(fresh);
    return isCorrection ? read({ ...state.file, bytes }) : fresh;
  }

  const [show, reading] = useAction(async load => setState(await load()));
  const readAgain = changes => show(() => read({ ...state.file, ...changes }));
  const [save, saving] = useAction(async () =>
    setState({ saved: await importMembers(toUpload(state.file)).unwrap() }),
  );

  return {
    ...state,
    reading,
    saving,
    save,
    readAgain,
    async chooseFile() {
      const picked = await pickFile({ accept: '.csv,.tsv,.txt,.xlsx' });
      if (picked) await show(() => readPicked(picked).catch(error => ({ error })));
    },
    setDateOrder: dateOrder => readAgain({ dateOrder }),
    readColumnAs(index, field) {
      const stands = other =>
        other.index !== index && (other.field !== field || field === 'ignored');
      return readAgain({ columns: [...state.file.columns.filter(stands), { index, field }] });
    },
  };
}
