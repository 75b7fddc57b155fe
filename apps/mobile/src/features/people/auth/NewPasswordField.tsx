import { NEW_PASSWORD_HINT } from '@hoa/contract';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PasswordField } from '../../../ui';

export function NewPasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof PasswordField<Values>>,
): ReactNode {
  return <PasswordField hint={NEW_PASSWORD_HINT} autoComplete="new-password" {...props} />;
}
