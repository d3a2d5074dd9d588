import { MAX_CONTACT_BYTES, MAX_CONTACT_ITEMS } from '@/constants/limits';
import { formatList, getFieldFullName } from '@/i18n/fieldText';

const OUTCOME_APPEARANCES = {
  cancelled: { icon: 'info', accentName: 'info' },
  changed: { icon: 'check-circle', accentName: 'success' },
  denied: { icon: 'alert-triangle', accentName: 'warning' },
  contactTooLarge: { icon: 'alert-circle', accentName: 'danger' },
  readFailed: { icon: 'alert-circle', accentName: 'danger' },
  saveFailed: { icon: 'alert-circle', accentName: 'danger' },
};

function getRefreshNotice(t, { hasChanges, removedFields, oversizedKinds }) {
  const count = removedFields.length;
  const warnings = [];
  if (count > 0) {
    const fieldNames = removedFields.map((field) => getFieldFullName(t, field));
    warnings.push(t('refresh.removedMessage', { count, fields: formatList(t, fieldNames) }));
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
export function getOutcomeNotice(t, outcome) {
  if (outcome?.type === 'refreshed') {
    return getRefreshNotice(t, outcome.plan);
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
