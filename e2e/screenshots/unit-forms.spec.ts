import { endpoints } from '@hoa/contract';
import { mapValues } from 'es-toolkit';
import { chooseOption, fillFields, getButton, openFromTab, tapButton } from '../support';
import {
  createExtremeLedger,
  LARGE_AMOUNT,
  LONG_MAILING_ADDRESS,
  LONG_TEXT,
  waitForLedgerPreview,
} from '../support/ledger';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  test,
} from '../support/screenshots';

/**
 * `buttonNames` lead from a unit's ledger to the form, which is invalid while the fields of `values` are blank.
 * `optionName` answers the form's question, and `demoOptionName` one that only the demo's data raises.
 * A form without `queryEndpoint` shows the response that the previous screen has loaded.
 */
const FORMS = {
  AddCharge: {
    buttonNames: ['Add charge'],
    queryEndpoint: endpoints.getDuesProposal,
    submitEndpoint: endpoints.createCharge,
    submitLabel: 'Post charge',
    optionName: 'Dues',
    values: { Amount: '200' },
    extremeValues: { Memo: LONG_TEXT },
    successText: /^April dues$/,
  },
  AddCredit: {
    buttonNames: ['Add credit'],
    queryEndpoint: endpoints.getOfflinePaymentProposal,
    submitEndpoint: endpoints.createCredit,
    submitLabel: 'Post credit',
    values: { Amount: '75', Reason: 'Paid for the gate repair' },
    extremeValues: { Amount: LARGE_AMOUNT, Reason: LONG_TEXT },
    successText: /^Paid up$/,
  },
  RecordPayment: {
    buttonNames: ['Record payment'],
    queryEndpoint: endpoints.getOfflinePaymentProposal,
    submitEndpoint: endpoints.recordOfflinePayment,
    submitLabel: 'Save payment',
    values: { Amount: '600' },
    extremeValues: { Memo: LONG_TEXT },
    successText: /^Paid up$/,
  },
  VoidEntry: {
    buttonNames: [/^February dues/, 'Void this charge'],
    submitEndpoint: endpoints.voidLedgerEntry,
    submitLabel: 'Void this charge',
    demoOptionName: 'No, they are forgiven',
    values: { Reason: 'Posted to the wrong unit' },
    extremeValues: { Reason: LONG_TEXT },
    successText: 'Voided by',
  },
  ReversePayment: {
    demoUnitName: /^9D/,
    buttonNames: [/^Payment/, 'The check was returned'],
    submitEndpoint: endpoints.reversePayment,
    submitLabel: 'Record the return',
    values: { Reason: 'Insufficient funds', 'Bank fee': '12' },
    extremeValues: { Reason: LONG_TEXT },
    successText: 'Related',
  },
  RecordRefund: {
    demoUnitName: /^9D/,
    buttonNames: [/^Payment/, 'Record a refund'],
    submitEndpoint: endpoints.reversePayment,
    submitLabel: 'Save refund',
    optionName: 'No, they were overcharged',
    values: { Reason: 'Paid twice', 'Check number': '2210' },
    extremeValues: { Reason: LONG_TEXT },
    successText: 'Related',
  },
  UnitEditor: {
    buttonNames: ['Unit details', 'Edit'],
    submitEndpoint: endpoints.updateUnit,
    submitLabel: 'Save changes',
    values: { 'Unit number or address': '7A', Dues: '210' },
    extremeValues: { 'Street address': LONG_MAILING_ADDRESS },
    successText: 'Drive saved',
  },
  ResidentEditor: {
    initialState: 'editing',
    buttonNames: ['Unit details', /^(Ana|Maximiliana)/],
    submitEndpoint: endpoints.updateResident,
    submitLabel: 'Save changes',
    values: { Name: 'Ana Ortiz' },
    extremeValues: { Phone: '(614) 555-0124', 'Mailing address': LONG_MAILING_ADDRESS },
    successText: 'María saved',
  },
};

for (const [routeName, form] of Object.entries(FORMS)) {
  const { demoUnitName = /^7A/, queryEndpoint, submitLabel, values } = form;
  const { optionName, demoOptionName = optionName } = form;
  const openForm = (page, unitName = demoUnitName) =>
    openFromTab(page, 'Money', unitName, ...form.buttonNames);

  if (queryEndpoint !== undefined) {
    test(`${routeName} while it loads`, ({ openApp, demo }) =>
      captureQueryStates({
        openApp,
        account: demo.board,
        routeName,
        endpoint: queryEndpoint,
        navigate: openForm,
        expectedText: submitLabel,
        isForm: true,
      }));
  }

  test(`${routeName} when invalid and while submitting`, async ({ openApp, demo }) => {
    const page = await openApp(demo.board);
    await openForm(page);
    if (queryEndpoint === undefined) {
      await getButton(page, submitLabel).waitFor();
      await waitForLedgerPreview(page);
      await captureWithText(page, /^Cancel$/, routeName, form.initialState);
    }
    if (demoOptionName !== undefined) {
      await chooseOption(page, demoOptionName);
    }
    await fillFields(
      page,
      mapValues(values, () => ''),
    );
    await tapButton(page, submitLabel);
    await captureWithText(page, /^(Enter|Give) an? /, routeName, 'invalid');
    await fillFields(page, values);
    await captureSubmitStates(page, routeName, form.submitEndpoint, submitLabel);
  });

  test(`${routeName} with extreme content, then saved`, async ({ openApp, server }) => {
    const page = await openApp((await createExtremeLedger(server)).board);
    await openForm(page, /^1428/);
    if (optionName !== undefined) {
      await chooseOption(page, optionName);
    }
    await fillFields(page, form.extremeValues);
    await waitForLedgerPreview(page);
    await captureExtremeContent(page, routeName);
    await tapButton(page, submitLabel);
    await captureWithText(page, form.successText, routeName, 'success');
  });
}
