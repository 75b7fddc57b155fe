import {
  endpoints,
  formatCents,
  formatNames,
  formatUnitName,
  type RemovalOutcome,
  type UnitRemovalPreview,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { usePreviewCheck } from '../../../components/actions/use-preview-check';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, Footnote, SkeletonDetail, TextField, TitleBlock, VStack } from '../../../ui';
import { RemovalBlockers } from './RemovalBlockers';

const WORDINGS: Record<RemovalOutcome, { verb: string; explanation: string }> = {
  deleted: {
    verb: 'Delete',
    explanation: "It has no records yet, so it goes for good. This can't be undone.",
  },
  archived: {
    verb: 'Archive',
    explanation: "A unit with records can't be deleted. You can restore it at any time.",
  },
};

function listConsequences(
  { outcome, residentNames, memberNames }: UnitRemovalPreview,
  acceptsOnlinePayments: boolean,
): IconRow[] {
  const rows = [
    { icon: CalendarOff, title: 'No more bills', subtitle: 'It leaves your lists, and nobody can join it' },
  ];
  if (residentNames.length > 0) {
    const title = outcome === 'deleted' ? 'Its contacts are deleted' : 'No more mail';
    rows.push({ icon: UserRound, title, subtitle: formatNames(residentNames) });
  }
  if (memberNames.length > 0) {
    rows.push({
      icon: Smartphone,
      title: acceptsOnlinePayments ? 'App access and autopay end' : 'App access ends',
      subtitle: `We'll tell ${formatNames(memberNames)}`,
    });
  }
  if (outcome === 'archived') {
    rows.push({
      icon: Archive,
      title: 'Its records stay',
      subtitle: 'Under Money, below your other units',
    });
  }
  return rows;
}

interface RemoveUnitFormProps {
  preview: UnitRemovalPreview;
  removeUnit: (reason: string) => Promise<{ outcome: RemovalOutcome }>;
}

function RemoveUnitForm({ preview, removeUnit }: RemoveUnitFormProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'RemoveUnit'>['navigation']>();
  const { showSuccess } = useFeedback();
  const { acceptsOnlinePayments } = useMembership();
  const unitName = formatUnitName(preview.unitLabel);
  const { verb, explanation } = WORDINGS[preview.outcome];
  const form = useSubmitForm({
    schema: endpoints.removeUnit.request,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      const { outcome } = await removeUnit(reason);
      showSuccess(`${unitName} ${outcome}.`);
      navigation.popTo('Tabs');
    },
  });
  return (
    <FormScreen form={form} submitLabel={`${verb} this unit`} submitVariant="destructive">
      <TitleBlock title={`${verb} ${unitName}?`} subtitle={explanation} />
      {preview.skippedAssessmentCents > 0 && (
        <Banner
          tone="warning"
          title={`${formatCents(preview.skippedAssessmentCents)} of special assessments won't be billed.`}
          message="That is this unit's part of the payments still to come. The other units' parts stay the same."
        />
      )}
      <VStack gap="sm">
        <IconRows rows={listConsequences(preview, acceptsOnlinePayments)} tone="neutral" />
        <Footnote>If the home was sold, record the sale instead.</Footnote>
      </VStack>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Such as added by mistake"
        hint="Only the board sees this."
      />
    </FormScreen>
  );
}

export function RemoveUnitScreen({ route }: ScreenProps<'RemoveUnit'>): ReactNode {
  const { unitId } = route.params;
  const query = useEndpointQuery(endpoints.previewUnitRemoval, { unitId });
  const callWithPreviewHash = usePreviewCheck(query);
  const removeUnit = useEndpointMutation(endpoints.removeUnit);
  return (
    <QueryGate query={query} subject="this unit" skeleton={<SkeletonDetail />}>
      {(preview) =>
        preview.blockers.length > 0 ? (
          <RemovalBlockers unitId={unitId} preview={preview} />
        ) : (
          <RemoveUnitForm
            preview={preview}
            removeUnit={(reason) =>
              callWithPreviewHash((previewHash) => removeUnit({ unitId, reason, previewHash }))
            }
          />
        )
      }
    </QueryGate>
  );
}
