import { useConfirm } from '../../hooks/useConfirm';

/** Resolves to whether the form may close, asking first if that would lose what was typed. */
export function useDiscardQuestion(form) {
  const confirm = useConfirm();
  return async () =>
    !form.unsaved ||
    form.isSending() ||
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
}
