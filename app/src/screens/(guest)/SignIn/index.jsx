import { emailField, passwordField } from '@tillsight/core/fields';
import { Platform } from 'react-native';
import { AppText, Button, Row } from '../../../components/atoms';
import { Form, PasswordField } from '../../../components/molecules';
import { SERVER } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useApiForm } from '../../../utils/useApiForm';
import { signIn, typed } from '../api';
import { EmailField, Sheet } from '../Sheet';
import { ServerAddress } from './ServerAddress';

export function SignInScreen({ navigation }) {
  const server = useLive(SERVER);
  const form = useApiForm({ email: emailField, password: passwordField }, signIn);

  function goTo(screen) {
    typed.email = form.getValues('email');
    navigation.navigate(screen);
  }

  return (
    <Sheet title="Sign in">
      <Form form={form} actions={<Button label="Sign in" isBusy={form.isBusy} onPress={form.submit} />}>
        <EmailField form={form} />
        <PasswordField form={form} />
      </Form>
      {server.data?.mail && (
        <Button kind="soft" label="E-mail me a sign-in code" onPress={() => goTo('SignInCode')} />
      )}
      <Row wrap justify="center" style={{ marginVertical: -10 }}>
        <AppText tone="muted">New here?</AppText>
        <Button kind="plain" label="Create account" onPress={() => goTo('CreateAccount')} />
      </Row>
      {Platform.OS !== 'web' && <ServerAddress onChange={server.refetch} />}
    </Sheet>
  );
}
