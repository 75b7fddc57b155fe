export {
  isOpenApplication,
  listApprovedChanges,
  listOpenApplications,
  listOwnOpenApplications,
} from './lists';
export {
  closeSellerApplications,
  listSellerApplications,
  returnApplicationsToSeller,
  type SellerApplication,
} from './sales';
