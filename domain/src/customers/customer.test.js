import { createTestCompany } from '../../test/createTestCompany.js';

test("a new customer takes the company's default rate and currency", async () => {
  const admin = await createTestCompany({ currency: 'EUR' });
  await admin.update('company', admin.companyId, { defaultRate: 65 });

  expect(await admin.create('customer', { name: 'Kälte Süd' })).toMatchObject({
    defaultRate: '65.00',
    currency: 'EUR',
  });
});

test('a new primary contact replaces the previous one', async () => {
  const admin = await createTestCompany();
  const { id: customerId } = await admin.create('customer', { name: 'Harbor Market' });
  await admin.create('contact', { customerId, name: 'Hélène', isPrimary: true });

  await admin.create('contact', { customerId, name: 'Omar', isPrimary: true });

  expect(admin.listRows('contact', { isPrimary: true })).toMatchObject([{ name: 'Omar' }]);
});

test("a contact's portal user must belong to its customer", async () => {
  const admin = await createTestCompany();
  const { id: customerId } = await admin.create('customer', { name: 'Harbor Market' });

  const result = admin.create('contact', { customerId, name: 'Hélène', portalUserId: admin.id });

  await expect(result).rejects.toMatchObject({ code: 'customer_mismatch', field: 'portalUserId' });
});
