import { PASSWORD_LENGTH } from '@tillsight/core/limits';
import { useController } from 'react-hook-form';
import { Column } from '../../atoms';
import { Dialog, DialogButtons } from '../Dialog';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

/** Fields, then the form's own error, then `actions`. `form` comes from `useApiForm`. */
export const Form = ({ form, actions, children }) => (
  <Column role="form" gap="lg">
    {children}
    <Notice text={form.error} />
    {actions}
  </Column>
);

/** A field of a form. Enter submits it. */
export function FormField({ form, name, as: Field = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const wiring =
    Field === TextField
      ? { ref: field.ref, onChangeText: field.onChange, onSubmitEditing: form.submit }
      : { onChange: field.onChange };
  return <Field value={field.value} error={fieldState.error?.message} {...wiring} {...props} />;
}

export const PasswordField = (props) => (
  <FormField
    isSecret
    name="password"
    label="Password"
    icon="lock-closed-outline"
    autoComplete="current-password"
    {...props}
  />
);

export const NewPasswordField = (props) => (
  <PasswordField
    autoComplete="new-password"
    hint={`At least ${PASSWORD_LENGTH.min} characters.`}
    {...props}
  />
);

export const CodeField = (props) => (
  <FormField
    autoFocus
    name="code"
    label="Code"
    icon="keypad-outline"
    inputMode="numeric"
    autoComplete="one-time-code"
    {...props}
  />
);

export const FormDialog = ({ title, form, label, tone, onClose, children }) => (
  <Dialog holdsTyping title={title} onClose={onClose}>
    <Form
      form={form}
      actions={
        <DialogButtons
          label={label}
          tone={tone}
          isBusy={form.isBusy}
          onPress={form.submit}
          onClose={onClose}
        />
      }
    >
      {children}
    </Form>
  </Dialog>
);
