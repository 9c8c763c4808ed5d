import { Dialog } from '../components/base/Dialog';
import { Toast } from '../components/base/Toast';
import { useFeedbackStore } from '../stores/storeHooks';

const ROUTES_WITHOUT_BOTTOM_BAR = ['ButtonDetail', 'ActionPicker', 'AppChooser', 'ShortcutChooser', 'Override'];

/** Shows the current toast and dialog above every route. */
export function FeedbackLayer({ routeName, DialogContainer }) {
  const { toast, hideToast, dialog, isDialogVisible, closeDialog } = useFeedbackStore((state) => state);
  return (
    <>
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          isError={toast.isError}
          isAboveBottomBar={!ROUTES_WITHOUT_BOTTOM_BAR.includes(routeName)}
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
