export function createFakePaymentSheet() {
  return { presentSheet: jest.fn(async () => ({ status: 'completed' })) };
}
