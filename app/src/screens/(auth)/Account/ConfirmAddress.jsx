import { signInCodeField } from '@tillsight/core/fields';
import { AppText, Button } from '../../../components/atoms';
import { CodeField, FormDialog, Notice } from '../../../components/molecules';
import { ACCOUNT, SERVER } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useAction } from '../../../utils/useAction';
import { useApiForm } from '../../../utils/useApiForm';
import { useDialog } from '../../../utils/useDialog';
import { mailCode } from '../../(guest)/api';
import { confirmAddress } from './api';

function CodeDialog({ email, onClose }) {
  const form = useApiForm({ code: signInCodeField }, ({ code }) => confirmAddress(code).then(onClose));
  return (
    <FormDialog title="Confirm your e-mail" label="Confirm" form={form} onClose={onClose}>
      <AppText>We sent a code to {email}.</AppText>
      <CodeField form={form} />
    </FormDialog>
  );
}

/** Asks an unconfirmed owner to confirm, where the server can send mail. */
export function ConfirmAddress() {
  const [account, server] = [useLive(ACCOUNT).data, useLive(SERVER).data];
  const [dialog, open] = useDialog(CodeDialog, { email: account?.email });
  const sending = useAction(() => mailCode(account.email).then(open));
  if (!server?.mail || account?.emailConfirmed !== false) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="mail-unread"
        text={sending.error ?? `Nothing about your restaurants is mailed until you confirm ${account.email}.`}
      >
        <Button label="Confirm my e-mail" isBusy={sending.isBusy} onPress={sending.run} />
      </Notice>
      {dialog}
    </>
  );
}
