export { assertSharesUsable, getShares, getShareSummary } from './service';
