import { endpoints, formatUnitName, joinDetails, type RollEntry } from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { usePreviewCheck } from '../../../components/actions/use-preview-check';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Avatar, DetailRow, Footnote, Row, RowGroup, Section, TextField, TitleBlock } from '../../../ui';

function EntrySection({
  title,
  entry,
  emptyText,
}: {
  title: string;
  entry: RollEntry | null;
  emptyText: string;
}): ReactNode {
  return (
    <Section title={title}>
      <RowGroup>
        {entry === null && <Row title={emptyText} />}
        {entry?.owners.length === 0 && <Row title="No owner listed" />}
        {entry?.owners.map(({ name, email, isOnApp }, index) => (
          <Row
            key={index}
            title={name}
            subtitle={joinDetails([email ?? 'No e-mail', isOnApp && 'On the app'])}
            leading={<Avatar name={name} />}
          />
        ))}
        {entry?.mailingAddress && <DetailRow label="Mail" value={entry.mailingAddress} />}
        {entry?.share && <DetailRow label="Share" value={entry.share} />}
      </RowGroup>
    </Section>
  );
}

export function VoterCorrectionScreen({ navigation, route }: ScreenProps<'VoterCorrection'>): ReactNode {
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.previewVoterCorrection, route.params);
  const correctVoter = useEndpointMutation(endpoints.correctVoter);
  const callWithPreviewHash = usePreviewCheck(query);
  const form = useSubmitForm({
    schema: endpoints.correctVoter.request,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await callWithPreviewHash((previewHash) => correctVoter({ ...route.params, reason, previewHash }));
      showSuccess('The voter list is corrected.');
      navigation.goBack();
    },
  });
  return (
    <QueryGate query={query} subject="this home">
      {({ unitLabel, listedEntry, currentEntry, isChanged, holderName }) => (
        <FormScreen
          form={form}
          submitLabel="Correct the voter list"
          disabledReason={
            isChanged ? undefined : 'The voter list matches the roster. First edit the owners under Members.'
          }
        >
          <TitleBlock title={formatUnitName(unitLabel)} />
          <EntrySection title="On the voter list" entry={listedEntry} emptyText="Not on the list" />
          {isChanged && (
            <>
              <EntrySection
                title="After the correction"
                entry={currentEntry}
                emptyText="Archived, so off the list"
              />
              <TextField
                control={form.control}
                name="reason"
                label="Why?"
                placeholder="Such as a mistyped address"
                hint="Every owner can read this with the result."
              />
              {listedEntry !== null && (
                <Footnote icon={Mail}>
                  The old voting links end{holderName !== null && `, and so does the proxy of ${holderName}`}.
                  We tell the old addresses.
                </Footnote>
              )}
            </>
          )}
        </FormScreen>
      )}
    </QueryGate>
  );
}
