import { isSameText, MOTION_RESULT_LABELS, MOTION_RESULTS, motionFields } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SuggestionField } from '../../../components/forms/SuggestionField';
import { FORCED_GO_BACK } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { Confirmation } from '../../../interfaces/dialogs';
import type { ScreenProps } from '../../../navigation/stack';
import { motionValuesSchema } from '../../../outbox/items';
import { useIsOnline } from '../../../services';
import { ChoiceField, Footnote, HStack, NumberField, TextField, useIsLargeText, VStack } from '../../../ui';
import { FIELD_LABELS } from './change-texts';
import { ConfidentialField } from './ConfidentialField';
import { useMeeting, useMeetingChangeQueue } from './use-meeting';
import { useRoster } from './use-roster';

const RESULT_OPTIONS = MOTION_RESULTS.map((value) => ({ value, label: MOTION_RESULT_LABELS[value] }));
const COUNT_NAMES = ['yesCount', 'noCount', 'abstainCount'] as const;

/** `result` is empty until one is chosen. */
const formSchema = v.pipe(
  v.object({ ...motionFields, result: v.pipe(v.string(), motionFields.result) }),
  v.forward(
    v.check(
      ({ moverName = '', seconderName = '' }) => seconderName === '' || !isSameText(moverName, seconderName),
      'Someone else has to second it.',
    ),
    ['seconderName'],
  ),
);

/** It only asks, because votes that are weighted by share can outweigh a count of hands. */
function getCountConfirmation({
  result,
  yesCount,
  noCount,
}: v.InferOutput<typeof formSchema>): Confirmation | undefined {
  if (result !== 'passed' || typeof yesCount !== 'number' || yesCount > (noCount ?? 0)) {
    return undefined;
  }
  return {
    title: 'Did this motion pass?',
    message: `You counted ${yesCount} for and ${noCount ?? 0} against.`,
    confirmLabel: 'It passed',
    cancelLabel: 'Keep editing',
  };
}

/** Returns the board's names, then the other attendees'. Once attendance is taken, absent board members are left out. */
function useNameSuggestions(meetingId: string): string[] {
  const attendees = useMeeting(meetingId).data?.attendees ?? [];
  const boardNames = useRoster('board').data?.[0].items.map(({ name }) => name) ?? [];
  const presentBoardNames = boardNames.filter((name) => attendees.includes(name));
  return [...new Set([...(presentBoardNames.length === 0 ? boardNames : presentBoardNames), ...attendees])];
}

export function MotionEditorScreen({ navigation, route }: ScreenProps<'MotionEditor'>): ReactNode {
  const { meetingId, motion, approvalItem } = route.params;
  const newId = useCreateId();
  const target = { type: 'motion', targetId: motion?.id ?? newId } as const;
  const minutesMeetingId = motion?.minutesMeetingId ?? approvalItem?.refId ?? null;
  const baseValues = motion && v.parse(motionValuesSchema, motion);
  const names = useNameSuggestions(meetingId);
  const enqueueChange = useMeetingChangeQueue(meetingId);
  const { showSuccess } = useFeedback();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: baseValues ?? {
      text: approvalItem?.summary ?? '',
      result: '',
      moverName: '',
      seconderName: '',
      yesCount: null,
      noCount: null,
      abstainCount: null,
      isConfidential: false,
    },
    getConfirmation: getCountConfirmation,
    onSubmit(fields) {
      const values = v.parse(motionValuesSchema, { ...fields, minutesMeetingId });
      enqueueChange({
        ...target,
        action: motion ? 'update' : 'create',
        baseValues: baseValues ?? values,
        values,
      });
      showSuccess(isOnline ? 'Motion saved.' : 'Motion saved on this phone.');
      navigation.dispatch(FORCED_GO_BACK);
    },
  });
  const { control } = form;
  const moverName = useWatch({ control, name: 'moverName' });

  return (
    <FormScreen form={form} submitLabel="Save motion" offlineReason={null}>
      <TextField
        control={control}
        name="text"
        label={FIELD_LABELS.text}
        placeholder="Such as hiring a roofer"
        multiline
        minLineCount={2}
      />
      <ChoiceField
        control={control}
        name="result"
        label={FIELD_LABELS.result}
        options={RESULT_OPTIONS}
        columnCount={3}
      />
      <SuggestionField
        control={control}
        name="moverName"
        label={FIELD_LABELS.moverName}
        suggestions={names}
        autoCapitalize="words"
        isOptional
        onNext={() => form.setFocus('seconderName')}
      />
      <SuggestionField
        control={control}
        name="seconderName"
        label={FIELD_LABELS.seconderName}
        suggestions={names.filter((name) => name !== moverName)}
        autoCapitalize="words"
        isOptional
        onNext={() => form.setFocus('yesCount')}
      />
      <VStack gap="sm">
        <HStack gap="sm" align="flex-start" canWrap>
          {COUNT_NAMES.map((name) => (
            <View key={name} style={isLargeText ? styles.stackedCount : styles.count}>
              <NumberField control={control} name={name} label={FIELD_LABELS[name]} />
            </View>
          ))}
        </HStack>
        <Footnote>Leave these empty if nobody counted.</Footnote>
      </VStack>
      {minutesMeetingId === null && <ConfidentialField control={control} name="isConfidential" />}
      {baseValues && (
        <DeleteButton
          label="Delete motion"
          title="Delete this motion?"
          message={baseValues.text}
          successMessage="Motion deleted."
          isQueued
          deleteRecord={() => enqueueChange({ ...target, action: 'delete', baseValues, values: baseValues })}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 }, stackedCount: { width: '100%' } });
