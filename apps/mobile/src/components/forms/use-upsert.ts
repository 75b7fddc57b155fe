import { ALREADY_SAVED_CODE } from '@hoa/contract';
import { useRef, useState } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useServices } from '../../services';

/** Returns the `id` for a create request. It is stable while the form is open, so a retry creates nothing twice. */
export function useCreateId(): string {
  const { generateId } = useServices();
  const [id] = useState(generateId);
  return id;
}

interface Upsert {
  id: string;
  upsertRecord: <Created, Updated>(writes: {
    create: () => Promise<Created>;
    update: () => Promise<Updated>;
  }) => Promise<Created | Updated>;
}

/** For a form that updates the record with `savedId`, or creates one when there is none. */
export function useUpsert(savedId: string | undefined): Upsert {
  const newId = useCreateId();
  const isCreated = useRef(savedId !== undefined);
  return {
    id: savedId ?? newId,
    async upsertRecord({ create, update }) {
      if (isCreated.current) {
        return update();
      }
      const result = await create().catch((error: unknown) => {
        if (hasErrorCode(error, ALREADY_SAVED_CODE)) {
          return update();
        }
        throw error;
      });
      isCreated.current = true;
      return result;
    },
  };
}
