import { getEarliestCureDate, MIN_CURE_DAYS, type Violation } from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { UnitField } from '../../../components/forms/UnitField';
import { PICKING_PHOTOS_REASON } from '../../../components/photos/PhotoField';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, Section, SwitchField, TextField } from '../../../ui';
import { EditorPhotoField } from './EditorPhotoField';
import { RULE_INPUTS } from './rule-inputs';
import { SavedRulePicker } from './SavedRulePicker';
import { useViolationForm } from './use-violation-form';
import { ViolationGate } from './ViolationGate';

function ViolationEditor({ violation }: { violation?: Violation }): ReactNode {
  const { today } = useMembership();
  const form = useViolationForm(violation);
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  const { control } = form;
  const latestNotice = violation?.notices[0];
  // When someone else issues a notice meanwhile, the user must still be able to change the unit back.
  const hasOtherUnit = useWatch({ control, name: 'unitId' }) !== violation?.unitId;
  return (
    <FormScreen
      form={form}
      submitLabel={violation ? 'Save changes' : 'Save and review'}
      disabledReason={isPickingPhotos ? PICKING_PHOTOS_REASON : undefined}
    >
      {latestNotice && !hasOtherUnit ? (
        <Banner
          tone="neutral"
          icon={Lock}
          title={`Notice ${latestNotice.number} stays as it was issued.`}
          message="The owner sees these changes only if you issue another."
        />
      ) : (
        <UnitField control={control} name="unitId" label="Unit" />
      )}
      <SavedRulePicker form={form} />
      <TextField control={control} {...RULE_INPUTS.category} />
      <EditorPhotoField control={control} violation={violation} onPickingChange={setIsPickingPhotos} />
      <TextField
        control={control}
        name="description"
        label="What did you see?"
        placeholder="The owner reads this in the notice"
        multiline
        isOptional
      />
      <DateField control={control} name="observedOn" label="Observed" maximumDate={today} />
      <DateField
        control={control}
        name="cureBy"
        label="Fix by"
        hint={`A notice has to allow at least ${MIN_CURE_DAYS} days.`}
        minimumDate={latestNotice?.cureBy ?? getEarliestCureDate(today)}
      />
      <Section title="The rule">
        <TextField control={control} {...RULE_INPUTS.bylawRef} onNext={() => form.setFocus('ruleText')} />
      </Section>
      <TextField control={control} {...RULE_INPUTS.ruleText} />
      <TextField control={control} {...RULE_INPUTS.correctiveAction} />
      <SwitchField
        control={control}
        name="shouldSaveRule"
        title="Save this rule for next time"
        subtitle="We ask before replacing one"
      />
    </FormScreen>
  );
}

export function ViolationEditorScreen({ route }: ScreenProps<'ViolationEditor'>): ReactNode {
  if (route.params === undefined) {
    return <ViolationEditor />;
  }
  return (
    <ViolationGate violationId={route.params.violationId}>
      {(violation) => <ViolationEditor violation={violation} />}
    </ViolationGate>
  );
}
