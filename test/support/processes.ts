import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { eventually } from './waiting';

export const ROOT = join(import.meta.dirname, '../..');

export function runEntry(file, args, settings, nodeOptions = []) {
  const child = spawn(process.execPath, [...nodeOptions, '--import', 'tsx', file, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...settings },
  });
  const run = {
    pid: child.pid,
    stdout: '',
    stderr: '',
    status: undefined,
    exited: once(child, 'close').then(([code, signal]) =>
      Object.assign(run, { status: code ?? signal }),
    ),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return run.exited;
    },
    async printed(text) {
      await eventually(() => run.stdout.includes(text) || run.status !== undefined, 120_000);
      if (run.status !== undefined) throw new Error(`${file} ended: ${run.stderr}${run.stdout}`);
      return run;
    },
  };
  for (const stream of ['stdout', 'stderr'])
    child[stream].setEncoding('utf8').on('data', (text) => (run[stream] += text));
  return run;
}
