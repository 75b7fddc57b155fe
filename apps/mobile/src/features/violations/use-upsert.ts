import { useRef } from 'react';
import { useCreateId } from '../../components/forms/use-create-id';

type Upsert = <Result>(
  writes: Record<'create' | 'update', (id: string) => Promise<Result>>,
) => Promise<Result>;

/** Returns a function that updates the record with `savedId`, or creates one when there is none. */
export function useUpsert(savedId: string | undefined): Upsert {
  const newId = useCreateId();
  const attemptCount = useRef(0);
  return async ({ create, update }) => {
    if (savedId !== undefined) {
      return update(savedId);
    }
    attemptCount.current += 1;
    const result = await create(newId);
    // After a lost response, a repeated create keeps the fields of the first attempt.
    return attemptCount.current > 1 ? update(newId) : result;
  };
}
