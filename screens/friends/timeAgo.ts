import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** On a phone whose clock is behind, what has just happened lies in the future. */
export const timeAgo = (time: string) =>
  dayjs().diff(time, 'minute') < 1 ? 'just now' : dayjs(time).fromNow();
