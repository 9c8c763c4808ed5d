import { Dialog } from '../components/base/Dialog';
import { Toast } from '../components/base/Toast';
import { useFeedbackStore } from '../stores/storeHooks';

/** Shows the current toast and dialog above every route. */
export function FeedbackLayer({ bottomBarHeight, DialogContainer }) {
  const { toast, hideToast, dialog, isDialogVisible, closeDialog } = useFeedbackStore((state) => state);
  return (
    <>
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          isError={toast.isError}
          bottomOffset={bottomBarHeight}
          onDismiss={hideToast}
        />
      )}
      {/* The key remounts the container: react-native-dialog stays hidden if it is shown again while it fades out. */}
      {dialog && (
        <Dialog
          key={dialog.id}
          Container={DialogContainer}
          isVisible={isDialogVisible}
          content={dialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
