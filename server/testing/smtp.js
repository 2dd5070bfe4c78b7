import { SMTPServer } from "smtp-server";
import { parseMail } from "./mailbox.js";

/**
 * A real SMTP server on loopback, which can `stop` and `start` again on its port. `received` lists its mail,
 * each with its envelope's `recipients`. `onRecipient(address)` may wait, or throw with a `responseCode`.
 */
export async function startSmtpServer(onRecipient = () => {}) {
    const received = [];
    let smtp;
    let port = 0;

    async function start() {
        smtp = new SMTPServer({
            disabledCommands: ["AUTH", "STARTTLS"],
            disableReverseLookup: true,
            closeTimeout: 1,
            onRcptTo: ({ address }, session, done) =>
                Promise.resolve(address)
                    .then(onRecipient)
                    .then(() => done(), done),
            async onData(stream, { envelope }, done) {
                const recipients = envelope.rcptTo.map(({ address }) => address);
                received.push({ ...(await parseMail(stream)), recipients });
                done();
            },
        });
        // A client that hangs up is reported as an error, and is part of these tests.
        smtp.on("error", () => {});
        await new Promise((resolve) => smtp.listen(port, "127.0.0.1", resolve));
        port = smtp.server.address().port;
    }

    await start();
    return {
        variables: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Turnout <events@example.org>" },
        received,
        start,
        stop: () => new Promise((resolve) => smtp.close(resolve)),
    };
}
