import { canManageCommunity, LIMITS, REQUEST_CATEGORIES, REQUEST_CATEGORY_LABELS } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useBackgroundDraft } from '../../../components/forms/use-background-draft';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { PhotoField, PICKING_PHOTOS_REASON } from '../../../components/photos/PhotoField';
import { REQUEST_CATEGORY_ICONS } from '../../../components/requests/request-appearance';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import { NoUnitState } from '../../../components/units/NoUnitState';
import type { ScreenProps } from '../../../navigation/stack';
import { useServices } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, ScrollScreen, TextField } from '../../../ui';
import { NO_UNIT_CHOICE, requestFormSchema, RequestUnitFields } from './RequestUnitFields';
import { useRequestQueue } from './use-request-queue';

const CATEGORY_OPTIONS = REQUEST_CATEGORIES.map((value) => ({
  value,
  label: REQUEST_CATEGORY_LABELS[value],
  icon: REQUEST_CATEGORY_ICONS[value],
}));

function NewRequestForm({ onQueued }: { onQueued: (requestId: string) => void }): ReactNode {
  const { networkMonitor } = useServices();
  const { role, unit } = useMembership();
  const { showSuccess } = useFeedback();
  const { enqueueRequest } = useRequestQueue();
  const isNarrowScreen = useIsNarrowScreen();
  const id = useCreateId();
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  const unitId = !canManageCommunity({ role }) && unit ? unit.id : null;
  const form = useSubmitForm({
    schema: requestFormSchema,
    defaultValues: {
      unitId,
      unitChoice: unitId ?? NO_UNIT_CHOICE,
      title: '',
      location: '',
      description: '',
      photos: [],
    },
    async onSubmit(values) {
      await enqueueRequest({ ...values, id }, values.photos);
      if (!networkMonitor.isOnline()) {
        showSuccess("Saved. It sends when you're back online.");
      }
      onQueued(id);
    },
  });
  useBackgroundDraft(form, 'request');
  const { control } = form;

  return (
    <FormScreen
      form={form}
      submitLabel="Send request"
      offlineReason={null}
      disabledReason={isPickingPhotos ? PICKING_PHOTOS_REASON : undefined}
    >
      <OfflineNote>Offline. It will be sent when you reconnect.</OfflineNote>
      <TextField
        control={control}
        name="title"
        label="What needs fixing?"
        placeholder="Such as a broken light"
      />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        columnCount={isNarrowScreen ? 1 : 2}
      />
      <RequestUnitFields form={form} />
      <TextField
        control={control}
        name="location"
        label="Where is it?"
        placeholder="Such as the pool gate"
        isOptional
        onNext={() => form.setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label="Details"
        placeholder="Anything that helps the board fix it"
        multiline
        isOptional
      />
      <Controller
        control={control}
        name="photos"
        render={({ field: { value: photos, onChange } }) => (
          <PhotoField
            photos={photos}
            maxCount={LIMITS.requestPhotoCount}
            deniedHint="You can still send this without photos."
            onAdd={(newPhotos) => onChange([...photos, ...newPhotos])}
            onRemove={(removedPhoto) => onChange(photos.filter((photo) => photo.id !== removedPhoto.id))}
            onPickingChange={setIsPickingPhotos}
          />
        )}
      />
    </FormScreen>
  );
}

export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>): ReactNode {
  const { role, unit } = useMembership();
  if (!canManageCommunity({ role }) && unit === undefined) {
    return (
      <ScrollScreen>
        <NoUnitState />
      </ScrollScreen>
    );
  }
  return <NewRequestForm onQueued={(requestId) => navigation.replace('Request', { requestId })} />;
}
