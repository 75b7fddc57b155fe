import { endpoints } from '@hoa/contract';
import { setUpAccounting } from '../../../dev/accounting-factories';
import { createCommunity, createUnit } from '../../../dev/factories';

/** Creates a community with a record for each upload endpoint. `sendUpload` takes the name of the endpoint. */
export async function createUploadTargets(server) {
  const community = await createCommunity(server);
  const { board } = community;
  const { id: unitId } = await createUnit(community);
  const request = await board.call(endpoints.createRequest, { title: 'Leaking tap', category: 'plumbing' });
  const violation = await board.call(endpoints.createViolation, { unitId, category: 'Trash bins' });
  const { operatingId: bankAccountId } = await setUpAccounting(community, { startDate: '2020-01-01' });
  const fieldsByName = {
    previewBankImport: { bankAccountId },
    listBankFileColumns: { bankAccountId },
    importBankFile: { bankAccountId },
    createAttachment: {},
    uploadDocument: { title: 'Budget', category: 'other' },
    uploadRequestPhoto: { requestId: request.id },
    uploadViolationPhoto: { violationId: violation.id },
  };
  return {
    board,
    unitId,
    requestId: request.id,
    sendUpload: (name, file) => board.send(endpoints[name], { ...fieldsByName[name], file }),
  };
}
