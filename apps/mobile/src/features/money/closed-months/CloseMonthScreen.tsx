import {
  endpoints,
  formatCount,
  formatMonth,
  type CalendarMonth,
  type ClosingStep,
  type OpenMonth,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import type { Query } from '../../../api/query-state';
import { ProgressCard } from '../../../components/accounting/ProgressCard';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import { usePreviewCheck } from '../../../components/actions/use-preview-check';
import { useCreateId } from '../../../components/forms/use-upsert';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { Banner, EmptyState, Text } from '../../../ui';
import { ClosingSteps, NextStepButtons } from './ClosingSteps';
import { MonthFigureRows, ReserveFigureSection } from './MonthFigureRows';

function findNextStep({ steps }: OpenMonth): ClosingStep | undefined {
  return steps.find(({ step }) => step !== 'done');
}

/** Mounts once every account is done, so the figures that it confirms are those after the last step. */
function CloseButton({ query, month }: { query: Query<OpenMonth>; month: CalendarMonth }): ReactNode {
  const navigation = useNavigation();
  const announceResult = useAnnounceResult();
  const closeMonth = useEndpointMutation(endpoints.closeMonth);
  const callWithPreviewHash = usePreviewCheck(query);
  const id = useCreateId();
  const { run, isRunning } = useAction(async () => {
    await callWithPreviewHash((previewHash) => closeMonth({ id, month, previewHash }));
    announceResult('success', `${formatMonth(month)} is closed.`);
    navigation.dispatch(StackActions.replace('ClosedMonth', { closedMonthId: id }));
  });
  return (
    <OnlineButton
      label={`Close ${formatMonth(month)}`}
      offlineReason="Connect to the internet to close the month."
      isLoading={isRunning}
      onPress={run}
    />
  );
}

function Progress({ openMonth: { month, steps } }: { openMonth: OpenMonth }): ReactNode {
  const doneCount = steps.filter(({ step }) => step === 'done').length;
  const progressText = `${doneCount} of ${formatCount(steps.length, 'account')} done`;
  return (
    <ProgressCard
      title={formatMonth(month, 'monthYear')}
      fraction={doneCount / steps.length}
      progressText={progressText}
    >
      <Text variant="caption" color="textMuted">
        {doneCount < steps.length
          ? "Download each account's activity from your bank. We match it with your records."
          : "Closing locks these figures and makes the treasurer's report."}
      </Text>
    </ProgressCard>
  );
}

function EndedMonth({ openMonth }: { openMonth: OpenMonth }): ReactNode {
  const { navigate } = useNavigation();
  const { month, figures, processorReviewCount } = openMonth;
  return (
    <>
      <Progress openMonth={openMonth} />
      {processorReviewCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(processorReviewCount, "Stripe item isn't", "Stripe items aren't")} in your books.`}
          action={{
            label: 'Review',
            onPress: () => navigate('ProcessorActivity', { filter: 'needs_review' }),
          }}
        />
      )}
      <ClosingSteps steps={openMonth.steps} />
      {findNextStep(openMonth) === undefined && (
        <>
          <MonthFigureRows month={month} figures={figures} />
          <ReserveFigureSection month={month} figures={figures} />
        </>
      )}
    </>
  );
}

export function CloseMonthScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getOpenMonth, {});

  function renderFooter(openMonth: OpenMonth): ReactNode {
    const nextStep = findNextStep(openMonth);
    if (!openMonth.hasEnded) {
      return null;
    }
    return nextStep ? (
      <NextStepButtons step={nextStep} />
    ) : (
      <CloseButton key={openMonth.month} query={query} month={openMonth.month} />
    );
  }

  return (
    <QueryScreen
      query={query}
      subject="the month"
      skeleton={<ReportSkeleton summary="total" />}
      renderFooter={renderFooter}
    >
      {(openMonth) =>
        openMonth.hasEnded ? (
          <EndedMonth openMonth={openMonth} />
        ) : (
          <EmptyState
            icon={CircleCheck}
            title="You're up to date."
            message={`You can close ${formatMonth(openMonth.month)} once it has ended.`}
          />
        )
      }
    </QueryScreen>
  );
}
