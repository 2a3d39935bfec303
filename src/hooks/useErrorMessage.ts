import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { errors } from '@/i18n/en/errors';
import { toApiError } from '@/store/api/apiError';

function hasMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns a function that words an API error for the vendor. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      const { code } = toApiError(error);
      return t(hasMessage(code) ? code : 'unknown');
    },
    [t],
  );
}
