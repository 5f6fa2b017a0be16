import { usePlatform } from '../platform/PlatformContext';
import { useAction } from './useAction';

/** `[run, busy]` for a button that saves a file. `start` triggers the mutation that fetches it. */
export function useCsvDownload(name, start) {
  const { saveFile } = usePlatform();
  return useAction(async () => {
    const request = start();
    // The file can be large, so the store lets go of it at once.
    const text = await request.unwrap().finally(request.reset);
    await saveFile({ name, mimeType: 'text/csv', text });
  });
}
