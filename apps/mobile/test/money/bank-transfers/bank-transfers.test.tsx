import { endpoints } from '@hoa/contract';
import { launchApp, pressButtonAndFlush } from '../../support';
import {
  buildBankRecord,
  createAccountingDevice,
  OPERATING_ID,
  RESERVE_ID,
} from '../accounting-setup/builders';

test('a transfer into the main account starts from another account', async () => {
  const device = createAccountingDevice();
  device.server.setResponse(
    endpoints.createBankTransfer,
    buildBankRecord({
      fromBankAccountId: RESERVE_ID,
      fromBankAccountName: 'Reserves',
      toBankAccountId: OPERATING_ID,
      toBankAccountName: 'Operating',
      transferredOn: '2027-03-10',
      specialAssessmentId: null,
    }),
  );
  await launchApp(device, 'BankTransferEditor', {
    template: { toBankAccountId: OPERATING_ID, amountCents: 15000 },
  });

  await pressButtonAndFlush('Save transfer');

  expect(device.server.getRequests(endpoints.createBankTransfer)).toMatchObject([
    { fromBankAccountId: RESERVE_ID, toBankAccountId: OPERATING_ID },
  ]);
});
