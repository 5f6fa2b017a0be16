import { memo, useLayoutEffect } from 'react';
import { openQuestion } from '../../hooks/useConfirm';
import { createLayers } from '../../utils/createLayers';
import { ConfirmSheet } from './ConfirmSheet';
import { dropOldNews } from './toast';
import { ToastHost } from './ToastHost';

// A modal covers whatever the app's root draws, and iOS opens a modal only from the top one.
// So toasts and confirmations are drawn by the top modal, and by the root when none is open.
const modals = createLayers();

function Hosts({ toastAt }) {
  const question = openQuestion.useValue();
  return (
    <>
      {question && <ConfirmSheet {...question} />}
      <ToastHost position={toastAt} />
    </>
  );
}

export const Overlays = () => modals.useIsEmpty() && <Hosts toastAt="bottom" />;

export const ModalOverlays = memo(function ModalOverlays() {
  useLayoutEffect(dropOldNews, []);
  return modals.useIsTop() && <Hosts toastAt="top" />;
});
