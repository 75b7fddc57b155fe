import { endpoints, formatUnitName, type RecountBallot } from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Card, EmptyState, Footnote, SkeletonBlock, Text, VStack } from '../../../ui';

const SKELETON_CARD_HEIGHT = 150;

const WITHHELD_TEXTS = {
  title: 'These ballots stay sealed.',
  message:
    'So few homes voted online, or on paper, that a list could give a vote away. The result includes them all.',
};

function BallotCard({ ballot }: { ballot: RecountBallot }): ReactNode {
  return (
    <Card>
      <Text variant="heading">
        {ballot.unitLabel === null ? `Ballot ${ballot.id}` : formatUnitName(ballot.unitLabel)}
      </Text>
      {ballot.answers.map(({ question, answer }, index) => (
        <VStack key={index}>
          <Text variant="caption" color="textMuted">
            {question}
          </Text>
          <Text>{answer}</Text>
        </VStack>
      ))}
    </Card>
  );
}

export function RecountScreen({ route }: ScreenProps<'Recount'>): ReactNode {
  const { electionId, ballotType } = route.params;
  const query = useEndpointPages(endpoints.listRecountBallots, { electionId });
  const skeletonCard = <SkeletonBlock height={SKELETON_CARD_HEIGHT} />;
  return (
    <ListScreen
      query={query}
      subject="the ballots"
      layout="cards"
      skeleton={
        <>
          {skeletonCard}
          {skeletonCard}
          {skeletonCard}
        </>
      }
      renderSummary={({ items }) =>
        ballotType === 'secret' &&
        items.length > 0 && (
          <Footnote icon={Lock}>
            Sorted by their choices, not by home or time. Paper ballots are recounted by hand.
          </Footnote>
        )
      }
      renderItem={(ballot) => <BallotCard ballot={ballot} />}
      emptyState={
        query.data?.[0].isWithheld ? (
          <EmptyState icon={Lock} tone="neutral" {...WITHHELD_TEXTS} />
        ) : (
          <EmptyState icon={VoteIcon} tone="neutral" title="The app holds no ballots for this vote." />
        )
      }
    />
  );
}
