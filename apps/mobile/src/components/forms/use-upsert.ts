import { ALREADY_SAVED_CODE } from '@hoa/contract';
import { useRef } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useCreateId } from './use-create-id';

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
