import { once } from 'node:events';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `mode` to make it refuse mail or hang. */
export async function startSmtp() {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      if (smtp.mode === 'refuse') smtp.refused++;
      if (smtp.mode !== 'hang')
        done(smtp.mode === 'refuse' ? new Error(`No room for ${address}`) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(Buffer.concat(await stream.toArray()));
      smtp.mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const smtp = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mode: 'accept',
    refused: 0,
    mails: [],
    mailsTo: (address) => smtp.mails.filter(({ recipients }) => recipients.includes(address)),
    codeFor: (address) =>
      smtp
        .mailsTo(address)
        .findLast(({ subject }) => /^\d{6}/.test(subject))
        ?.subject.slice(0, 6),
    stop: () => new Promise((done) => server.close(done)),
  };
  return smtp;
}
