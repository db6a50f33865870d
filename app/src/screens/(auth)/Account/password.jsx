import { newPasswordField, passwordField } from '@tillsight/core/fields';
import { useState } from 'react';
import { AppText } from '../../../components/atoms';
import { FormDialog, FormField, ListRow, NewPasswordField, Notice } from '../../../components/molecules';
import { useIsOffline } from '../../../sync/connection';
import { ACCOUNT } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useApiForm } from '../../../utils/useApiForm';
import { useDialog } from '../../../utils/useDialog';
import { setPassword } from './api';

const useNeedsOldPassword = () => useLive(ACCOUNT).data?.needsOldPassword ?? true;

function PasswordDialog({ onSaved, onClose }) {
  const needsOld = useNeedsOldPassword();
  const fields = { password: newPasswordField, ...(needsOld && { oldPassword: passwordField }) };
  const form = useApiForm(fields, (passwords) => setPassword(passwords).then(onSaved).then(onClose));
  return (
    <FormDialog
      title={needsOld ? 'Change password' : 'Set a new password'}
      label="Save password"
      form={form}
      onClose={onClose}
    >
      <AppText>Your other devices will be signed out.</AppText>
      {needsOld && (
        <FormField
          form={form}
          isSecret
          name="oldPassword"
          label="Current password"
          icon="key-outline"
          autoComplete="current-password"
        />
      )}
      <NewPasswordField form={form} label="New password" />
    </FormDialog>
  );
}

export function PasswordRow() {
  const [isSaved, setIsSaved] = useState(false);
  const [dialog, open] = useDialog(PasswordDialog, { onSaved: () => setIsSaved(true) });
  return (
    <>
      <ListRow
        icon="key-outline"
        title="Change password"
        subtitle={isSaved && 'Your new password is saved.'}
        disabled={useIsOffline()}
        onPress={open}
      />
      {dialog}
    </>
  );
}

/** Shown after a sign-in by code, which is how a forgotten password is replaced. */
export function NewPasswordOffer() {
  const [dialog, open] = useDialog(PasswordDialog);
  return (
    <>
      {!useNeedsOldPassword() && (
        <Notice
          tone="primary"
          icon="key"
          text="You signed in with a code. Set a new password"
          onPress={open}
        />
      )}
      {dialog}
    </>
  );
}
