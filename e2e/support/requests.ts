import { chooseOption, fillFields, openTab, tapButton } from './actions';

export async function openRequest(page, title) {
  await openTab(page, 'Requests');
  await page.getByRole('button', { name: title }).last().click();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
}

/** Opens the form from the Requests tab and fills in everything but the photos. */
export async function fillRequestForm(page, title) {
  await tapButton(page, 'New request');
  await fillFields(page, { 'What needs fixing?': title, 'Where is it?': 'Building 4, second floor' });
  await chooseOption(page, 'Common area');
}
