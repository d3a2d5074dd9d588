import { createI18n } from '@/i18n/createI18n';
import { getFieldFullName, getFieldLabel, getFieldTypeName } from '@/i18n/fieldText';

const { t } = createI18n('en');

test.each([
  ['phone', 'mobile', ['Mobile', 'Mobile', 'Mobile']],
  ['phone', 'home', ['Home', 'Home phone', 'Home phone']],
  ['phone', '', ['Phone', 'Phone', 'Phone']],
  ['phone', 'Office: Berlin', ['Office: Berlin', 'Phone', 'Phone (Office: Berlin)']],
  ['phone', '$t(pages.work) $&', ['$t(pages.work) $&', 'Phone', 'Phone ($t(pages.work) $&)']],
  ['phone', '_$!<Satellite>!$_', ['Satellite', 'Phone', 'Phone (Satellite)']],
  ['email', 'mobile', ['Mobile', 'Email', 'Email (Mobile)']],
  ['url', 'homepage', ['Homepage', 'Website', 'Website (Homepage)']],
])('names a %s labelled %j', (type, label, expectedNames) => {
  const field = { type, item: { label } };

  expect([getFieldLabel(t, field), getFieldTypeName(t, field), getFieldFullName(t, field)]).toEqual(
    expectedNames,
  );
});
