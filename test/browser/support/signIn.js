import { field } from './pages.js';

export async function confirmWithPassword(page, { password }) {
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export async function signInWithPassword(page, person) {
  await field(page, 'E-mail').fill(person.email);
  await confirmWithPassword(page, person);
}
