import { planRefresh } from '@/lib/refresh';

import { buildContact, buildRecord, buildSnapshot } from '../../tests/support/builders';

const mobilePhone = { label: 'mobile', number: '+1 555 0100' };
const homePhone = { label: 'home', number: '+1 555 0142' };

function planChange({ before, after, selections }) {
  return planRefresh(buildRecord(buildContact(before), selections), buildSnapshot(after));
}

test('counts an item that several profiles selected once', () => {
  const plan = planChange({
    before: { phones: [homePhone] },
    after: {},
    selections: { work: ['phone'], both: ['phone'] },
  });

  expect(plan.removedFields.map((field) => field.item.value)).toEqual(['+1 555 0142']);
});

test('does not count a removed item that no profile selected', () => {
  const plan = planChange({
    before: { phones: [homePhone] },
    after: {},
    selections: { work: ['name'] },
  });

  expect(plan).toMatchObject({ hasChanges: true, removedFields: [] });
});

test('does not move a selection to an edited number', () => {
  const plan = planChange({
    before: { phones: [homePhone] },
    after: { phones: [{ ...homePhone, number: '+1 555 0999' }] },
    selections: { work: ['phone'] },
  });

  expect(plan.profiles.work.phoneKeys).toEqual([]);
});

test('keeps the selection when items are reordered', () => {
  const plan = planChange({
    before: { phones: [homePhone, mobilePhone] },
    after: { phones: [mobilePhone, homePhone] },
    selections: { work: ['phone'] },
  });

  expect(plan.profiles.work.phoneKeys).toHaveLength(2);
});

test('clears the flag of a removed company, so that a later company starts unselected', () => {
  const plan = planChange({
    before: { company: 'Northwind' },
    after: {},
    selections: { work: ['company'] },
  });

  expect(plan.profiles.work.includeCompany).toBe(false);
});

test('reports no change for the same card with stray spaces and marks', () => {
  const plan = planChange({
    before: { phones: [homePhone] },
    after: { givenName: 'Ana ', phones: [{ ...homePhone, number: '\u202d+1 555 0142' }] },
  });

  expect(plan.hasChanges).toBe(false);
});

test('reports a change when a word moves between name components', () => {
  const plan = planChange({ before: { givenName: 'Ana Luz' }, after: { middleName: 'Luz' } });

  expect(plan.hasChanges).toBe(true);
});
