function isSameDay(date, otherDate) {
  return date.toDateString() === otherDate.toDateString();
}

/** Formats `timestamp` as "Today, 9:12", "Yesterday, 9:12" or a full date, in local time. */
export function formatSyncTime(t, timestamp, { locale, uses24hourClock, now }) {
  const date = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  const timeOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24hourClock ? 'h23' : 'h12',
  };

  if (isSameDay(date, now) || isSameDay(date, yesterday)) {
    const time = new Intl.DateTimeFormat(locale, timeOptions).format(date);
    return t(isSameDay(date, now) ? 'sync.today' : 'sync.yesterday', { time });
  }
  const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' };
  return new Intl.DateTimeFormat(locale, { ...dateOptions, ...timeOptions }).format(date);
}
