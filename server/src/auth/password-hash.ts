import { compare, genSaltSync, hash } from 'bcrypt';

const COST = 10;

/** Matches no password, and takes as long as a real hash to say so. */
const DECOY_HASH = genSaltSync(COST) + '.'.repeat(31);

export const hashPassword = (password: string) => hash(password, COST);

export const passwordMatches = (password: string, passwordHash = DECOY_HASH) =>
  compare(password, passwordHash);
