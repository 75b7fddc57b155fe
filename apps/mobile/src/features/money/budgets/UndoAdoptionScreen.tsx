import { endpoints, formatDate, getBudgetTitle, type BudgetAdoption } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, ScrollScreen, SwitchField, TextField, TitleBlock } from '../../../ui';

type UndoAdoptionFormProps = ScreenProps<'UndoAdoption'>['route']['params'] & { adoption: BudgetAdoption };

function listEffects(isCancelingDues: boolean): IconRow[] {
  return [
    { icon: EyeOff, title: 'It becomes a draft', subtitle: 'Owners stop seeing it for now' },
    isCancelingDues
      ? {
          icon: Mail,
          title: 'Its dues are canceled',
          subtitle: 'The owners it affects get a letter',
        }
      : { icon: CalendarClock, title: 'Dues stay as they are', subtitle: 'No letter goes out' },
  ];
}

function UndoAdoptionForm({ fiscalYear, shouldEdit = false, adoption }: UndoAdoptionFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const undoAdoption = useEndpointMutation(endpoints.undoBudgetAdoption);
  const scheduledChange = adoption.duesChange?.status === 'scheduled' ? adoption.duesChange : null;
  const form = useSubmitForm({
    schema: endpoints.undoBudgetAdoption.request,
    defaultValues: { reason: '', shouldCancelDues: !shouldEdit },
    async onSubmit({ reason, shouldCancelDues }) {
      await undoAdoption({
        budgetAdoptionId: adoption.id,
        reason,
        shouldCancelDues: shouldCancelDues && scheduledChange !== null,
      });
      showSuccess('The budget is a draft again.');
      navigation.dispatch(
        shouldEdit ? StackActions.replace('BudgetEditor', { fiscalYear }) : StackActions.pop(),
      );
    },
  });
  const { control } = form;
  const isCancelingDues =
    useWatch({ control, name: 'shouldCancelDues' }) === true && scheduledChange !== null;
  return (
    <FormScreen
      form={form}
      submitLabel={shouldEdit ? 'Edit it as a draft' : 'Make it a draft'}
      submitVariant="destructive"
    >
      <TitleBlock
        title={getBudgetTitle(fiscalYear)}
        subtitle={`The board adopted it on ${formatDate(adoption.adoptedOn, 'long')}. It can change only as a draft.`}
      />
      {scheduledChange && (
        <SwitchField
          control={control}
          name="shouldCancelDues"
          title="Cancel its dues too"
          subtitle={`They start ${formatDate(scheduledChange.effectiveDate, 'medium')}`}
        />
      )}
      <IconRows rows={listEffects(isCancelingDues)} tone="neutral" />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint={isCancelingDues ? 'Owners see this in their letter.' : 'The board sees this in Activity.'}
      />
    </FormScreen>
  );
}

export function UndoAdoptionScreen({ navigation, route }: ScreenProps<'UndoAdoption'>): ReactNode {
  const query = useEndpointQuery(endpoints.getBudget, { fiscalYear: String(route.params.fiscalYear) });
  // The form stays while it closes, although its own submission has removed the adoption.
  const adoption = useLastDefined(query.data?.adoption ?? undefined);
  return (
    <QueryGate query={query} subject="the budget">
      {() =>
        adoption ? (
          <UndoAdoptionForm adoption={adoption} {...route.params} />
        ) : (
          <ScrollScreen>
            <EmptyState
              icon={Undo2}
              title="This budget isn't adopted."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          </ScrollScreen>
        )
      }
    </QueryGate>
  );
}
