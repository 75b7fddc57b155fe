import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { listBankFileColumns, previewBankImport, readBankFile } from './preview';
import { importBankFile, undoBankImport } from './service';

export const bankImportRoutes: Route[] = [
  defineRoute(endpoints.previewBankImport, async (context, { member, params, input, file }) =>
    previewBankImport(
      context.database,
      params,
      await readBankFile(context, member, { ...params, ...input }, file),
    ),
  ),
  defineRoute(endpoints.listBankFileColumns, async (context, { member, params, file }) => ({
    columns: await listBankFileColumns(context, member, params.bankAccountId, file),
  })),
  defineRoute(endpoints.importBankFile, async (context, { member, params, input, file }) => {
    const fields = { ...params, ...input };
    return importBankFile(
      context.database,
      member,
      await readBankFile(context, member, fields, file),
      fields,
    );
  }),
  defineRoute(endpoints.undoBankImport, (context, { member, params }) =>
    undoBankImport(context, member, params),
  ),
];
