export function tapBackButton(page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}
