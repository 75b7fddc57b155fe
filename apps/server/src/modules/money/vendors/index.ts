export { priorVendorCents } from './queries';
export { upsertVendor } from './service';
