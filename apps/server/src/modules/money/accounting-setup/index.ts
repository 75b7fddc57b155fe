export { findRosterBalanceDate, getStoredSetup } from './queries';
