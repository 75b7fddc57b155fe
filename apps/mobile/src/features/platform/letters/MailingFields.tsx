import { MAILING_METHOD_LABELS, MAILING_METHODS } from '@hoa/contract';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceField, TextField, type ChoiceOption, type ControlledFieldProps } from '../../../ui';

const METHOD_ICONS = { first_class: Mail, certified: MailCheck, hand_delivery: Handshake };
const METHOD_OPTIONS = MAILING_METHODS.map((value) => ({
  value,
  label: MAILING_METHOD_LABELS[value],
  icon: METHOD_ICONS[value],
}));

export function MailingMethodField<Values extends FieldValues>(
  props: ControlledFieldProps<Values, ChoiceOption['value']>,
): ReactNode {
  return <ChoiceField options={METHOD_OPTIONS} columnCount={1} {...props} />;
}

export function TrackingNumberField<Values extends FieldValues>(
  props: ControlledFieldProps<Values, string>,
): ReactNode {
  return (
    <TextField
      placeholder="From the receipt"
      autoCapitalize="characters"
      autoCorrect={false}
      isOptional
      {...props}
    />
  );
}
