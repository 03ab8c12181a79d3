import { Piscina } from 'piscina';

/** bcryptjs on worker threads, where its tenth of a second does not delay anyone's messages. */
export function createCodeHasher(keyOf: (text: string) => string) {
  const workers = new Piscina({
    filename: new URL('bcryptWorker.js', import.meta.url).href,
    execArgv: [],
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 60_000,
    niceIncrement: 10,
  });
  // A million codes are soon tried against a stolen hash, unless SECRET_KEY is needed too.
  const secretOf = (email: string, code: string) => keyOf(`${email} ${code}`);

  return {
    hash: (email: string, code: string): Promise<string> =>
      workers.run({ secret: secretOf(email, code) }, { name: 'hash' }),
    matches: (email: string, code: string, codeHash: string): Promise<boolean> =>
      workers.run({ secret: secretOf(email, code), codeHash }, { name: 'compare' }),
    stop: () => workers.destroy(),
  };
}
