import type { LetterKind } from '@hoa/contract';
import { DeliveryPreferenceScreen } from '../../features/platform/letters/DeliveryPreferenceScreen';
import { LetterResponseScreen } from '../../features/platform/letters/LetterResponseScreen';
import { LetterScreen } from '../../features/platform/letters/LetterScreen';
import { LetterKindsScreen } from '../../features/platform/letters/LetterKindsScreen';
import { LetterWordingScreen } from '../../features/platform/letters/LetterWordingScreen';
import { MailingAddressScreen } from '../../features/platform/letters/MailingAddressScreen';
import { MailingEditorScreen } from '../../features/platform/letters/MailingEditorScreen';
import { MailingsScreen } from '../../features/platform/letters/MailingsScreen';
import { NoticesScreen } from '../../features/platform/letters/NoticesScreen';
import { RecordMailingScreen, type MailedLetter } from '../../features/platform/letters/RecordMailingScreen';
import { SentLettersScreen } from '../../features/platform/letters/SentLettersScreen';
import { ToMailScreen } from '../../features/platform/letters/ToMailScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type LetterRoutes = {
  Notices: undefined;
  Letter: { letterId: string };
  LetterResponse: { letterId: string; isReply?: boolean };
  ToMail: undefined;
  RecordMailing: { letters: MailedLetter[] };
  MailingAddress: { unitId: string; unitLabel: string; ownershipId: string };
  Mailings: undefined;
  /** With `letterId`, offers to take that letter out of the mailing. */
  MailingEditor: { mailingId: string; letterId?: string };
  SentLetters: { mailingId?: string; matterId?: string; unitId?: string };
  LetterKinds: undefined;
  /** With `matterId`, edits only the next letter about that matter. */
  LetterWording: { kind: LetterKind; matterId?: string };
  DeliveryPreference: { unitId: string; unitLabel: string };
};

export const letterScreens = (
  <>
    <Stack.Screen name="Notices" component={NoticesScreen} options={{ title: 'Notices' }} />
    <Stack.Screen name="Letter" component={LetterScreen} options={{ title: 'Letter' }} />
    <Stack.Screen
      name="LetterResponse"
      component={LetterResponseScreen}
      options={({ route }) => getFormOptions(route.params.isReply ? 'Reply' : 'Respond')}
    />
    <Stack.Screen name="ToMail" component={ToMailScreen} options={{ title: 'To mail' }} />
    <Stack.Screen
      name="RecordMailing"
      component={RecordMailingScreen}
      options={getFormOptions('Record a mailing')}
    />
    <Stack.Screen
      name="MailingAddress"
      component={MailingAddressScreen}
      options={getFormOptions('Address')}
    />
    <Stack.Screen name="Mailings" component={MailingsScreen} options={{ title: 'Mailed' }} />
    <Stack.Screen name="MailingEditor" component={MailingEditorScreen} options={getFormOptions('Mailing')} />
    <Stack.Screen name="SentLetters" component={SentLettersScreen} options={{ title: 'Letters' }} />
    <Stack.Screen name="LetterKinds" component={LetterKindsScreen} options={{ title: 'Letter wording' }} />
    <Stack.Screen name="LetterWording" component={LetterWordingScreen} options={getFormOptions('Wording')} />
    <Stack.Screen
      name="DeliveryPreference"
      component={DeliveryPreferenceScreen}
      options={{ title: 'Paper or e-mail' }}
    />
  </>
);
