// The server reads pages on a thread, whose TypeScript Jest doesn't compile.
if (process.env.JEST_WORKER_ID) {
  process.env.NODE_OPTIONS = '--require @swc-node/register';
}
