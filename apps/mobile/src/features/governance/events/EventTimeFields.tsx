import { addCalendarDays, type CalendarDate, type TimeOfDay } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, TimeField } from '../../../components/forms/DateField';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { SwitchField } from '../../../ui';
import { getMovedEndTime, type EventFormInput, type EventFormOutput } from './event-form';

interface EventTimeFieldsProps {
  form: SubmitForm<EventFormInput, EventFormOutput>;
  minimumDate: CalendarDate | undefined;
}

export function EventTimeFields({ form, minimumDate }: EventTimeFieldsProps): ReactNode {
  const { control } = form;
  const [startDate, isMultiDay] = useWatch({ control, name: ['startDate', 'isMultiDay'] });

  function moveEndTime(newStartTime: TimeOfDay): void {
    form.setValue('endTime', getMovedEndTime(form.getValues(), newStartTime), { shouldDirty: true });
  }

  return (
    <>
      <DateField control={control} name="startDate" label="Date" minimumDate={minimumDate} />
      <TimeField control={control} name="startTime" label="Starts" onPick={moveEndTime} />
      <TimeField
        control={control}
        name="endTime"
        label="Ends"
        hint="Times are in your community's time zone."
      />
      <SwitchField control={control} name="isMultiDay" title="Ends on a later day" />
      {isMultiDay && (
        <DateField
          control={control}
          name="endDate"
          label="Last day"
          minimumDate={startDate === '' ? minimumDate : addCalendarDays(startDate, 1)}
        />
      )}
    </>
  );
}
