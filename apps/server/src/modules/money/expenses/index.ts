export { namedExpenseLines } from './queries';
export { insertExpense } from './service';
