import { expect, test } from 'vitest';
import { useWorld } from './support/world';

const world = useWorld();

test("the zones come with today's offsets, and the currencies with names in the caller's language", async () => {
  const { secretary } = await world.school();
  const { timeZones, currencies } = await secretary.listRegions({}, { 'accept-language': 'pt' });
  const offsetOf = (id) => timeZones.find((zone) => zone.id === id).offset;
  expect(['America/Sao_Paulo', 'Pacific/Auckland', 'UTC'].map(offsetOf)).toEqual([-180, 780, 0]);
  expect(currencies).toContainEqual({ id: 'BRL', name: 'Real brasileiro' });
});

test('a currency that is not real is refused, and a school that has one keeps working', async () => {
  const { id, secretary } = await world.school();
  const update = (body) => secretary.try('updateSchool', { params: { id }, body });
  const refused = {
    status: 400,
    body: { fields: { currency: 'Give the code of a real currency, such as USD' } },
  };
  const body = { name: 'Other', city: 'There', currency: 'REA' };
  expect(await (await world.signUp('Eva')).try('createSchool', { body })).toMatchObject(refused);
  expect(await update({ currency: 'REA' })).toMatchObject(refused);
  await world.db.updateTable('schools').set({ currency: 'REA' }).where('id', '=', id).execute();
  expect((await update(body)).body).toMatchObject(body);
  expect((await update({ currency: 'jpy' })).body.currency).toBe('JPY');
});
