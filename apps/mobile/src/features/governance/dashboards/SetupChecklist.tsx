import { endpoints, type SetupProgress } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEndpointMutation } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useCurrentUser, useMembership } from '../../../session/contexts';
import {
  Card,
  CheckMark,
  HStack,
  MotionView,
  ProgressBar,
  Row,
  RowGroup,
  sizes,
  spacing,
  Text,
  TextButton,
} from '../../../ui';

interface SetupStep {
  title: string;
  subtitle: string;
  isDone: boolean;
  onPress: () => void;
}

function useSetupSteps(setup: SetupProgress): SetupStep[] {
  const navigation = useNavigation();
  const { units } = useMembership();
  const { supportsOnlinePayments } = useCurrentUser();
  return [
    {
      title: 'Add your units',
      subtitle: 'Type them in or import a spreadsheet',
      isDone: setup.hasUnits,
      onPress: () => navigation.navigate('AddUnits'),
    },
    {
      title: 'Choose your own home',
      subtitle: 'To get its bills and notices here',
      isDone: units.length > 0,
      onPress: () => navigation.navigate('LinkUnit'),
    },
    {
      title: 'Add your state and address',
      subtitle: 'For limits on fees, and where checks go',
      isDone: setup.hasState && setup.hasMailingAddress,
      onPress: () => navigation.navigate('CommunityEditor'),
    },
    supportsOnlinePayments && {
      title: 'Accept online payments',
      subtitle: "Connect the HOA's bank account",
      isDone: setup.acceptsOnlinePayments,
      onPress: () => navigation.navigate('OnlinePayments'),
    },
    {
      title: 'Upload your bylaws',
      subtitle: 'So everyone can find them',
      isDone: setup.hasBylaws,
      onPress: () => navigation.navigate('DocumentCategory', { category: 'bylaws' }),
    },
  ].filter((step) => step !== false);
}

function DoneStep({ title }: { title: string }): ReactNode {
  return (
    <HStack accessible role="group" aria-label={`${title}, done`} gap="md" style={styles.doneStep}>
      <MotionView effect="completion">
        <CheckMark isChecked />
      </MotionView>
      <Text color="textMuted">{title}</Text>
    </HStack>
  );
}

function DismissButton(): ReactNode {
  const { showSuccess } = useFeedback();
  const dismissSetup = useEndpointMutation(endpoints.dismissSetup);
  const dismissAction = useAction(async () => {
    await dismissSetup({});
    showSuccess('You can do the rest any time from More.');
  });
  return <TextButton label="Skip the rest" onPress={dismissAction.run} />;
}

export function SetupChecklist({ setup }: { setup: SetupProgress }): ReactNode {
  const steps = useSetupSteps(setup);
  // Creating the community counts as a step that is always done.
  const stepCount = steps.length + 1;
  const doneCount = steps.filter((step) => step.isDone).length + 1;
  if (doneCount === stepCount) {
    return null;
  }
  return (
    <RowGroup>
      <View>
        <Card style={styles.header}>
          <HStack gap="sm" justify="space-between" canWrap>
            <Text role="heading" variant="heading">
              Finish setting up
            </Text>
            <Text variant="caption" color="textMuted">
              {doneCount} of {stepCount}
            </Text>
          </HStack>
          <ProgressBar label="Setup steps done" fraction={doneCount / stepCount} />
        </Card>
        <DoneStep title="Create your community" />
      </View>
      {steps.map(({ isDone, ...step }) =>
        isDone ? (
          <DoneStep key={step.title} title={step.title} />
        ) : (
          <Row key={step.title} leading={<CheckMark isChecked={false} />} {...step} />
        ),
      )}
      {setup.hasUnits && <DismissButton />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  doneStep: { minHeight: sizes.control, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
