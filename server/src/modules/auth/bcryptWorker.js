// JavaScript, because a worker thread starts without the TypeScript loader.
import { compareSync, hashSync } from 'bcryptjs';

const COST = 10;

/** @param {{ secret: string }} task */
export const hash = ({ secret }) => hashSync(secret, COST);

/** @param {{ secret: string, codeHash: string }} task */
export const compare = ({ secret, codeHash }) => compareSync(secret, codeHash);
