import { act, renderHook } from '@testing-library/react-native';
import { createOutboxStore } from '../../src/outbox/outbox-store';
import { OutboxContext, useOutboxActions, useOutboxItems } from '../../src/outbox/use-outbox';
import { createDevice } from '../support';

async function renderOutboxHook(useHook) {
  const outbox = {
    store: createOutboxStore(createDevice().services, 'user-1'),
    sender: { flushQueues: jest.fn() },
  };
  const wrapper = ({ children }) => <OutboxContext value={outbox}>{children}</OutboxContext>;
  const { result } = await renderHook(useHook, { wrapper });
  return { ...outbox, result };
}

test('a minutes draft does not change the list that other screens render', async () => {
  const { store, result } = await renderOutboxHook(useOutboxItems);
  const previousItems = result.current;

  await act(() => store.addItems([{ id: 'draft-1', type: 'minutes' }]));

  expect(result.current).toBe(previousItems);
});

test("discarding an item sends the next one without waiting for the first one's retry delay", async () => {
  const { sender, result } = await renderOutboxHook(useOutboxActions);

  result.current.discardItem('item-1');

  expect(sender.flushQueues).toHaveBeenCalled();
});
