import { addCalendarDays, type CalendarDate } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { DateField, TimeField } from '../../components/forms/DateField';
import { RowGroup, SwitchRow } from '../../ui';
import type { EventFormInput, EventFormOutput } from './event-form';

interface EventTimeFieldsProps {
  control: Control<EventFormInput, unknown, EventFormOutput>;
  minimumDate: CalendarDate | undefined;
}

export function EventTimeFields({ control, minimumDate }: EventTimeFieldsProps): ReactNode {
  const startDate = useWatch({ control, name: 'startDate' });
  const { value: isMultiDay, onChange: setIsMultiDay } = useController({ control, name: 'isMultiDay' }).field;
  return (
    <>
      <DateField control={control} name="startDate" label="Date" minimumDate={minimumDate} />
      <TimeField control={control} name="startTime" label="Starts" />
      <TimeField
        control={control}
        name="endTime"
        label="Ends"
        hint="Times are in your community's time zone."
      />
      <RowGroup>
        <SwitchRow title="Ends on a later day" value={isMultiDay} onChange={setIsMultiDay} />
      </RowGroup>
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
