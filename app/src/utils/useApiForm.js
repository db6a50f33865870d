import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

// The content policy forbids eval, which zod would otherwise try.
z.config({ jitless: true });

/** A form checked by `fields` (zod schemas). The server's refusal lands on its field, or else in `error`. */
export function useApiForm(fields, send, defaults) {
  const blanks = Object.fromEntries(Object.keys(fields).map((name) => [name, '']));
  const form = useForm({
    resolver: zodResolver(z.object(fields)),
    defaultValues: { ...blanks, ...defaults },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch ({ field, message }) {
      form.setError(field in fields ? field : 'root', { message });
    }
  });

  return {
    ...form,
    submit: () => !isSubmitting && submit(),
    isBusy: isSubmitting,
    error: errors.root?.message,
  };
}
