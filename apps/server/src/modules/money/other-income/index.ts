export { OTHER_INCOME_KIND } from './service';
