import { tooLarge } from '@awaybook/rules/errors/general';
import { LIMITS } from '@awaybook/rules/limits';
import { useRef, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useImportMembersMutation, usePreviewImportMutation } from '../../services/imports.service';

const toUpload = ({ bytes, dateOrder, columns }) => ({
  bytes,
  dateOrder,
  columns:
    Object.entries(columns)
      .map(choice => choice.join('='))
      .join(',') || undefined,
});

/**
 * The steps of an import. A `file` and its `preview` only ever change together, so what is saved
 * is what was shown.
 */
export function useImport() {
  const { pickFile } = usePlatform();
  const [previewImport] = usePreviewImportMutation();
  const [importMembers] = useImportMembersMutation();
  const [state, setState] = useState({});
  const running = useRef(false);

  async function step(busy, work) {
    if (running.current) return;
    running.current = true;
    setState(before => ({ ...before, busy, error: null }));
    const outcome = await work().catch(error => ({ error }));
    setState(before => ({ ...before, ...outcome, busy: null }));
    running.current = false;
  }

  const read = async file => ({ file, preview: await previewImport(toUpload(file)).unwrap() });
  const readAgain = changes => step('reading', () => read({ ...state.file, ...changes }));

  async function chooseFile() {
    const picked = await pickFile({ accept: '.csv,.tsv,.txt,.xlsx' });
    if (!picked) return;
    // A corrected file keeps the answers given about it.
    const earlier = picked.name === state.file?.name ? state : null;
    setState({});
    await step('reading', async () => {
      if (picked.size > LIMITS.importBytes) throw tooLarge(LIMITS.importBytes);
      const bytes = await picked.arrayBuffer();
      const fresh = await read({ name: picked.name, bytes, columns: {} });
      const headingsOf = ({ preview }) =>
        preview.columns.map(({ index, heading }) => index + heading).join();
      return earlier && headingsOf(earlier) === headingsOf(fresh)
        ? read({ ...earlier.file, bytes })
        : fresh;
    });
  }

  return {
    ...state,
    chooseFile,
    setDateOrder: dateOrder => readAgain({ dateOrder }),
    readColumnAs(index, field) {
      const others = Object.entries(state.file.columns).filter(
        ([, each]) => each !== field || each === 'ignored',
      );
      return readAgain({ columns: { ...Object.fromEntries(others), [index]: field } });
    },
    save: () =>
      step('saving', async () => ({ saved: await importMembers(toUpload(state.file)).unwrap() })),
  };
}
