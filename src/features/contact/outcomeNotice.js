import { MAX_CONTACT_BYTES, MAX_CONTACT_ITEMS } from '@/constants/limits';
import { formatList, getFieldFullName, getFieldValue } from '@/i18n/fieldText';

const OUTCOME_APPEARANCES = {
  cancelled: { icon: 'info', accentName: 'info' },
  changed: { icon: 'check-circle', accentName: 'success' },
  denied: { icon: 'alert-triangle', accentName: 'warning' },
  contactTooLarge: { icon: 'alert-circle', accentName: 'danger' },
  readFailed: { icon: 'alert-circle', accentName: 'danger' },
  saveFailed: { icon: 'alert-circle', accentName: 'danger' },
};

/** Names each removed field, with its value where another field has the same name. */
function getRemovedFieldNames({ t, language }, { removedFields, nextFields }) {
  const names = [...removedFields, ...nextFields].map((field) => getFieldFullName(t, field));
  return removedFields.map((field, index) => {
    const name = names[index];
    const isUnique = names.indexOf(name) === names.lastIndexOf(name);
    return isUnique
      ? name
      : t('fields.withLabel', { type: name, label: getFieldValue(field, language) });
  });
}

function getRefreshNotice(i18n, plan) {
  const { t } = i18n;
  const { hasChanges, removedFields, addedFields, oversizedKinds } = plan;
  const count = removedFields.length;
  const warnings = [];
  if (count > 0) {
    const fields = formatList(t, getRemovedFieldNames(i18n, plan));
    warnings.push(t('refresh.removedMessage', { count, fields }));
  }
  if (count > 0 && addedFields.length > 0) {
    warnings.push(t('refresh.updated.message'));
  }
  if (oversizedKinds.length > 0) {
    const profileNames = oversizedKinds.map((kind) => t(`pages.${kind}`));
    warnings.push(t('refresh.oversized', { profiles: formatList(t, profileNames) }));
  }

  if (warnings.length > 0) {
    return {
      icon: count > 0 ? 'minus-circle' : 'alert-triangle',
      accentName: 'warning',
      title: count > 0 ? t('refresh.removedTitle', { count }) : t('refresh.updated.title'),
      message: warnings.join(' '),
    };
  }
  const textKey = hasChanges ? 'refresh.updated' : 'refresh.upToDate';
  return {
    icon: 'check-circle',
    accentName: 'success',
    title: t(`${textKey}.title`),
    message: t(`${textKey}.message`),
  };
}

/** Returns the `{ icon, accentName, title, message }` that reports a flow's `outcome`, or null. */
export function getOutcomeNotice(i18n, outcome) {
  const { t } = i18n;
  if (outcome?.type === 'refreshed') {
    return getRefreshNotice(i18n, outcome.plan);
  }
  const appearance = OUTCOME_APPEARANCES[outcome?.type];
  if (!appearance) {
    return null;
  }
  const limits = { itemLimit: MAX_CONTACT_ITEMS, sizeLimit: MAX_CONTACT_BYTES / 1024 };
  return {
    ...appearance,
    title: t(`outcomes.${outcome.type}.title`),
    message: t(`outcomes.${outcome.type}.message`, limits),
  };
}
