import { normalizeEmail } from '@domain/text';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { toApiError, type Session } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session';

export interface CredentialsValues {
  email: string;
  password: string;
}

interface CredentialsForm {
  form: UseFormReturn<CredentialsValues>;
  submitForm: () => void;
}

const FIELDS_BY_ERROR_CODE: Record<string, keyof CredentialsValues> = {
  invalid_credentials: 'password',
  email_taken: 'email',
};

/** Starts a session with the response of `authenticate`, or shows its error in the form. */
export function useCredentialsForm(
  authenticate: (credentials: CredentialsValues) => Promise<Session>,
): CredentialsForm {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const form = useForm<CredentialsValues>({ defaultValues: { email: '', password: '' } });
  const { isSubmitting } = form.formState;

  async function sendCredentials({ email, password }: CredentialsValues): Promise<void> {
    try {
      const session = await authenticate({ email: normalizeEmail(email), password });
      await dispatch(startSession(session));
    } catch (error) {
      const fieldName = FIELDS_BY_ERROR_CODE[toApiError(error).code] ?? 'root';
      form.setError(fieldName, { message: getErrorMessage(error) });
    }
  }

  function submitForm(): void {
    // The keyboard's return key stays active while the button shows its spinner.
    if (!isSubmitting) void form.handleSubmit(sendCredentials)();
  }

  return { form, submitForm };
}
