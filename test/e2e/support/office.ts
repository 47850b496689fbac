/** Finds a customer in the back-office panel, and opens their page and any of its folded parts. */
export async function openCustomer(office, query, ...parts) {
  await office.getByRole('button', { name: 'Support', exact: true }).click();
  const search = office.getByRole('form', { name: 'Find a customer' });
  await search.getByRole('searchbox').fill(query);
  await search.getByRole('button', { name: 'Find', exact: true }).click();
  await search.getByRole('button').nth(1).click();
  for (const hasText of parts) await office.locator('.tool > summary', { hasText }).click();
}
