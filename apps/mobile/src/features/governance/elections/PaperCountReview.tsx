import { endpoints, formatCount, formatNumber, type Election, type PaperCount } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { Button, DetailRow, Footnote, Row, RowGroup, Section, sizes, SkeletonBlock } from '../../../ui';

function UnconfirmedCount({
  election,
  paperCount,
}: {
  election: Election;
  paperCount: PaperCount;
}): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const confirmPaperCount = useEndpointMutation(endpoints.confirmPaperCount);
  const confirmation = {
    title: 'Do the ballots match these totals?',
    message: 'Every owner gets the result now.',
    confirmLabel: 'Confirm',
  };
  const confirmAction = useConfirmedAction(confirmation, async () => {
    await confirmPaperCount({ electionId: election.id, paperCountId: paperCount.id });
    showSuccess('The result is in.');
  });
  const totals = paperCount.totals.flatMap(({ choices }) => choices);
  const formatTotal = (id: string): string =>
    formatNumber(totals.find(({ choiceId }) => choiceId === id)?.voteCount ?? 0);
  return (
    <Section
      title={`${paperCount.authorName} counted ${formatCount(paperCount.ballotCount, 'paper ballot')}`}
    >
      {election.questions.map((question) => (
        <RowGroup key={question.id}>
          <Row title={question.text} />
          {question.choices.map(({ id, text }) => (
            <DetailRow key={id} label={text} value={formatTotal(id)} />
          ))}
        </RowGroup>
      ))}
      {paperCount.isOwn ? (
        <Footnote icon={Clock}>Another board member must confirm this in their app.</Footnote>
      ) : (
        <OnlineButton
          label="Confirm this count"
          offlineReason="Connect to the internet to confirm it."
          isLoading={confirmAction.isRunning}
          onPress={confirmAction.run}
        />
      )}
      <Button
        label="Count again"
        variant="secondary"
        onPress={() => navigation.navigate('PaperCount', { election })}
      />
    </Section>
  );
}

/** The board's next step in counting the paper ballots of a secret election, if there is one. */
export function PaperCountReview({ election }: { election: Election }): ReactNode {
  const navigation = useNavigation();
  const query = useEndpointQuery(endpoints.getLatestPaperCount, { electionId: election.id });
  const paperCount = query.data?.paperCount;
  if (paperCount?.isConfirmed === false) {
    return <UnconfirmedCount election={election} paperCount={paperCount} />;
  }
  if (election.status !== 'counting') {
    return null;
  }
  if (!hasData(query)) {
    return (
      <QueryFallback
        query={query}
        subject="the count"
        skeleton={<SkeletonBlock height={sizes.control} radius="control" />}
      />
    );
  }
  return (
    <Button label="Count the paper ballots" onPress={() => navigation.navigate('PaperCount', { election })} />
  );
}
