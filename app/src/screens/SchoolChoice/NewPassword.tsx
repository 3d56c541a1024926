import { useState, type ReactElement } from 'react';
import { failedWith } from '../../api/failure';
import { Notice, PasswordField } from '../../components/UI';
import { useText } from '../../hooks/useText';
import type { Bound } from '../../types/forms';

interface PasswordStep {
  isAsked: boolean;
  /** Leaves the password out of a form's values until it is asked for. */
  prepare<Values>(values: Values): unknown;
  /** Passes a failure on, and begins to ask if the server wants a password. */
  hear(error: unknown): never;
}

export function usePasswordStep(isKnownToBeNeeded = false): PasswordStep {
  const [wasRefused, setRefused] = useState(false);
  const isAsked = isKnownToBeNeeded || wasRefused;
  return {
    isAsked,
    prepare: (values) => (isAsked ? values : { ...values, newPassword: undefined }),
    hear(error) {
      if (failedWith(error, 'new_password_needed')) setRefused(true);
      throw error;
    },
  };
}

export function NewPassword(field: Bound<string>): ReactElement {
  const t = useText();
  return (
    <>
      <Notice
        icon="lock-closed"
        text={`${t('access.whyNewPassword')} ${t('profile.endsOthers')}`}
      />
      <PasswordField isNew label={t('profile.newPassword')} {...field} />
    </>
  );
}
