import { endpoints, formatCount, formatDate, joinDetails } from '@hoa/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useToggledIds } from '../../../components/forms/toggled-ids';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, Footnote, RowGroup, SelectionRow, SkeletonRows, TitleBlock } from '../../../ui';

/** A whole screen: the usual deadlines that the board lacks, all checked at first. */
export function UsualDeadlineOffer({ title, onAdded }: { title: string; onAdded: () => void }): ReactNode {
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.listUsualDeadlines, {});
  const createDeadlines = useEndpointMutation(endpoints.createUsualDeadlines);
  const [skippedKinds, toggleKind] = useToggledIds();
  const kinds = (query.data?.items ?? [])
    .map(({ kind }) => kind)
    .filter((kind) => !skippedKinds.includes(kind));
  const addAction = useAction(async () => {
    await createDeadlines({ kinds });
    showSuccess(`Added ${formatCount(kinds.length, 'deadline')}.`);
    onAdded();
  });

  return (
    <QueryScreen
      query={query}
      subject="the usual deadlines"
      skeleton={<SkeletonRows />}
      renderFooter={({ items }) =>
        items.length > 0 && (
          <OnlineButton
            label={
              kinds.length === 0 ? 'Choose at least one' : `Add ${formatCount(kinds.length, 'deadline')}`
            }
            offlineReason="Connect to the internet to add these."
            isDisabled={kinds.length === 0}
            isLoading={addAction.isRunning}
            onPress={addAction.run}
          />
        )
      }
    >
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={CalendarCheck} title="You have all the usual deadlines." />
        ) : (
          <>
            <TitleBlock
              title={title}
              subtitle="Most boards have these every year. Each shows on Today in good time."
            />
            <RowGroup>
              {items.map((item) => (
                <SelectionRow
                  key={item.kind}
                  role="checkbox"
                  title={item.title}
                  subtitle={joinDetails([formatDate(item.dueOn, 'medium'), item.isEstimate && 'Our guess'])}
                  isSelected={kinds.includes(item.kind)}
                  onPress={() => toggleKind(item.kind)}
                />
              ))}
            </RowGroup>
            <Footnote>
              The dates follow your fiscal year and annual meeting. You can change each one afterward.
            </Footnote>
          </>
        )
      }
    </QueryScreen>
  );
}

export function UsualDeadlinesScreen({ navigation }: ScreenProps<'UsualDeadlines'>): ReactNode {
  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <UsualDeadlineOffer title="Not on your list yet" onAdded={closeScreen} />;
}
