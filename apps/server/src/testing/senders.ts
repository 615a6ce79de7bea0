// A real mail server and SMS gateway on loopback. A test sets `state` to make them misbehave.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { liveCodeSender } from '../services/liveCodeSender';
import { liveMessageSender } from '../services/liveMessageSender';

const smtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/** It has no mailbox whose name starts with "bounce", and those that start with "full" are full. */
export async function startMailServer() {
  const inbox = [];
  const held = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      if (mail.state === 'hangs') held.push(done);
      else done(mail.state === 'down' ? smtpError(421, 'Try later') : undefined);
    },
    onRcptTo({ address }, _session, done) {
      if (mail.state === 'refuses') return done(smtpError(550, '5.7.1 Not allowed'));
      if (address.startsWith('full')) return done(smtpError(452, 'Mailbox full'));
      done(address.startsWith('bounce') ? smtpError(550, `No mailbox ${address}`) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      const { subject, text: body, headers } = await PostalMime.parse(message);
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({
        to,
        message,
        subject,
        body,
        headers: Object.fromEntries(headers.map((h) => [h.key, h.value])),
      });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mail = {
    state: 'up',
    inbox,
    /** The connections that it is keeping waiting. Call one to let it in. */
    held,
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    from: 'no-reply@studio.example',
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mail;
}

export async function startGateway(status = 200) {
  const posts = [];
  const server = createServer(async (request, response) => {
    const post = { authorization: request.headers.authorization, ...(await json(request)) };
    if (gateway.status === 200) posts.push(post);
    response.writeHead(gateway.status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway = {
    status,
    posts,
    url: `http://127.0.0.1:${server.address().port}/send`,
    token: 'gateway-secret',
    close: () => void server.close().closeAllConnections(),
  };
  return gateway;
}

export const liveServices = (senders, publicUrl = 'https://studio.example') => ({
  mode: 'live' as const,
  codeSender: liveCodeSender(senders),
  messageSender: liveMessageSender(senders, publicUrl),
});
