export { runAutopayJob } from './autopay-job';
export { endAutopayOfOwnership, endAutopayOfUser, selectIsAutopayEnrolled } from './enrollments';
export { notifyAutopayDuesChanges } from './notifications';
export { autopayRoutes } from './routes';
