import { Reflector } from '@nestjs/core';

/**
 * Leaves a route out of the request's transaction, because it waits on something slow or
 * needs other locks. Its service opens short ones with `readAs`, `writeAs` or `privileged`.
 */
export const OwnTransactions = Reflector.createDecorator<void, true>({
  transform: () => true,
});
