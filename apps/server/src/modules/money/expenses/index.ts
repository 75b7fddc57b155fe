export { namedExpenseLines } from './queries';
export { EXPENSE_KIND } from './service';
