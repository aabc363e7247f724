import nodemailer from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;

/** Returns `{ sendMail({ to, subject, text, html }) }`, delivering through the server at `url`. */
export function createMail(url, from) {
  const transport = nodemailer.createTransport(
    {
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  return { sendMail: (message) => transport.sendMail(message) };
}
