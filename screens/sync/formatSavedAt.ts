import dayjs from 'dayjs';

export const formatSavedAt = (time: string) =>
  dayjs(time).format('D MMM YYYY [at] HH:mm');
