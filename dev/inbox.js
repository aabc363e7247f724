import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Starts an SMTP server on a loopback port. It keeps mail in memory and delivers none. */
export async function startInbox({ port = 0, onMessage } = {}) {
  const messages = [];

  async function storeMessage(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const to = session.envelope.rcptTo[0].address;
    const message = { to, subject, text, html, code: text.match(/\b\d{6}\b/)?.[0] };
    messages.unshift(message);
    onMessage?.(message);
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, session, done) => storeMessage(stream, session).then(() => done(), done),
  });
  const listener = server.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    /** Newest first; all mail when `to` is omitted. */
    listMessages: (to) =>
      messages.filter((message) => !to || message.to === to.trim().toLowerCase()),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
