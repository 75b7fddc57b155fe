import { endpoints } from '@hoa/contract';
import { captureQueryStates, test } from '../support/screenshots';

test('HomeTab', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.getOwner('4B'),
    routeName: 'HomeTab',
    endpoint: endpoints.getResidentDashboard,
    expectedText: 'Amount due',
  }));

test('TodayTab', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.community.board,
    routeName: 'TodayTab',
    endpoint: endpoints.getBoardDashboard,
    expectedText: 'Collected in March',
  }));
