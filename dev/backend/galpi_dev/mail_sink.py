"""An aiosmtpd handler: `python -m aiosmtpd --class galpi_dev.mail_sink.MailSink MAILBOX_PATH`."""

import email
import email.policy
import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Self

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailSink:
    """Prints each message decoded, and appends it to a JSON Lines file that tests read."""

    def __init__(self, mailbox_path: Path) -> None:
        self.mailbox_path = mailbox_path

    @classmethod
    def from_cli(cls, parser: ArgumentParser, mailbox_path: str) -> Self:
        return cls(Path(mailbox_path))

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        record = {"to": envelope.rcpt_tos[0], "subject": message["Subject"], "body": message.get_content()}
        with self.mailbox_path.open("a") as mailbox:
            mailbox.write(json.dumps(record) + "\n")
        print("To: {to}\nSubject: {subject}\n\n{body}".format(**record))
        return "250 OK"
