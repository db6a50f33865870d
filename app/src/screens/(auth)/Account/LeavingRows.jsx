import { passwordField } from '@tillsight/core/fields';
import { counted } from '@tillsight/core/text';
import { AppText } from '../../../components/atoms';
import { ConfirmDialog, FormDialog, PasswordField, ListRow } from '../../../components/molecules';
import { isOwnersWork, useChanges } from '../../../sync/changeQueue';
import { useIsOffline } from '../../../sync/connection';
import { signOut } from '../../../sync/signOut';
import { useApiForm } from '../../../utils/useApiForm';
import { useDialog } from '../../../utils/useDialog';
import { deleteAccount } from './api';

function DeleteAccountDialog({ onClose }) {
  const form = useApiForm({ password: passwordField }, ({ password }) => deleteAccount(password));
  return (
    <FormDialog
      title="Delete your account?"
      label="Delete for good"
      tone="danger"
      form={form}
      onClose={onClose}
    >
      <AppText>
        This removes all your restaurants, with their figures, alerts and notes, and signs out every device.
        It can’t be undone.
      </AppText>
      <PasswordField form={form} />
    </FormDialog>
  );
}

/** Sign out and Delete account. */
export function LeavingRows() {
  const unsent = useChanges('waiting').filter(isOwnersWork).length;
  const [deleteDialog, askToDelete] = useDialog(DeleteAccountDialog);
  const [warning, warn] = useDialog(ConfirmDialog, {
    title: 'Sign out with unsent changes?',
    text: `${counted(unsent, 'change')} to notes or read marks will be lost. To keep them, stay signed in until you are back online.`,
    label: 'Sign out anyway',
    onConfirm: signOut,
  });
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        subtitle="Removes your data from this device"
        onPress={unsent > 0 ? warn : signOut}
      />
      <ListRow
        icon="person-remove-outline"
        tone="danger"
        titleTone="danger"
        title="Delete account"
        subtitle="Removes all your restaurants and devices"
        disabled={useIsOffline()}
        onPress={askToDelete}
      />
      {warning || deleteDialog}
    </>
  );
}
