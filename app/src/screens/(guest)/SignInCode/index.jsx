import { emailField, signInCodeField } from '@tillsight/core/fields';
import { SIGN_IN_CODE_MINUTES } from '@tillsight/core/limits';
import { useState } from 'react';
import { AppText, Button } from '../../../components/atoms';
import { CodeField, Form } from '../../../components/molecules';
import { useApiForm } from '../../../utils/useApiForm';
import { mailCode, signIn, typed } from '../api';
import { EmailField, Sheet } from '../Sheet';

function AskForCode({ onSent }) {
  const form = useApiForm(
    { email: emailField },
    ({ email }) => mailCode(email).then(() => onSent((typed.email = email))),
    typed,
  );
  return (
    <Form form={form} actions={<Button label="Send code" isBusy={form.isBusy} onPress={form.submit} />}>
      <AppText tone="muted">
        Forgot your password? A code gets you in, and then you can set a new one.
      </AppText>
      <EmailField form={form} />
    </Form>
  );
}

function EnterCode({ email, onAskAgain }) {
  const form = useApiForm({ code: signInCodeField }, ({ code }) => signIn({ email, code }));
  return (
    <>
      <Form form={form} actions={<Button label="Sign in" isBusy={form.isBusy} onPress={form.submit} />}>
        <AppText tone="muted">
          If {email} has an account, a code is on its way. It works for {SIGN_IN_CODE_MINUTES} minutes.
        </AppText>
        <CodeField form={form} />
      </Form>
      <Button kind="soft" label="Send another code" onPress={onAskAgain} />
    </>
  );
}

export function SignInCodeScreen({ navigation }) {
  const [sentTo, setSentTo] = useState(null);
  return (
    <Sheet title="Sign in with a code">
      {sentTo ? (
        <EnterCode email={sentTo} onAskAgain={() => setSentTo(null)} />
      ) : (
        <AskForCode onSent={setSentTo} />
      )}
      <Button kind="plain" label="Use my password" onPress={navigation.popToTop} />
    </Sheet>
  );
}
