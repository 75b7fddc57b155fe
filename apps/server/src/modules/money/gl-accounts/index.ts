export { insertBuiltInChart } from './built-in-chart';
export { assertCategoriesExist, listCategories } from './queries';
