import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../ui';

/** The user's own name, which the system can fill in. */
export function NameField<Values extends FieldValues>(
  props: ComponentProps<typeof TextField<Values>>,
): ReactNode {
  return <TextField autoComplete="name" autoCapitalize="words" {...props} />;
}
