import { emailField, newPasswordField } from '@tillsight/core/fields';
import { Button } from '../../../components/atoms';
import { Form, NewPasswordField } from '../../../components/molecules';
import { useApiForm } from '../../../utils/useApiForm';
import { createAccount, typed } from '../api';
import { EmailField, Sheet } from '../Sheet';

export function CreateAccountScreen({ navigation }) {
  const form = useApiForm({ email: emailField, password: newPasswordField }, createAccount, typed);
  return (
    <Sheet title="Create account">
      <Form
        form={form}
        actions={<Button label="Create account" isBusy={form.isBusy} onPress={form.submit} />}
      >
        <EmailField form={form} />
        <NewPasswordField form={form} />
      </Form>
      <Button kind="plain" label="I already have an account" onPress={navigation.popToTop} />
    </Sheet>
  );
}
