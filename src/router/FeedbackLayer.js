import { Dialog } from '../components/base/Dialog';
import { Toast } from '../components/base/Toast';
import { useFeedbackStore } from '../stores/storeHooks';

/** Shows the current toast and dialog above every route. */
export function FeedbackLayer({ DialogContainer }) {
  const { toast, hideToast, dialog, isDialogVisible, closeDialog } = useFeedbackStore((state) => state);
  return (
    <>
      {toast && <Toast key={toast.id} message={toast.message} isError={toast.isError} onDismiss={hideToast} />}
      {dialog && (
        <Dialog Container={DialogContainer} isVisible={isDialogVisible} content={dialog} onClose={closeDialog} />
      )}
    </>
  );
}
