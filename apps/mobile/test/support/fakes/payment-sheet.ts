export function createFakePaymentSheet() {
  return {};
}
