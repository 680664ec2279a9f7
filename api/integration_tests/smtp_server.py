import re
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from integration_tests.processes import find_free_port, wait_until


class SmtpServer:
    """Records the sign-in code of each message that it accepts."""

    def __init__(self):
        self.port = find_free_port()
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port)
        self.codes_by_recipient = {}
        self.pending_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        if self.pending_failure_count > 0:
            self.pending_failure_count -= 1
            return "451 Temporary failure"
        message = message_from_bytes(envelope.content, policy=policy.default)
        text = message.get_body(["plain"]).get_content()
        self.codes_by_recipient[envelope.rcpt_tos[0]] = re.search(r"\d{6}", text).group()
        return "250 OK"

    def wait_for_code(self, recipient):
        wait_until(lambda: recipient in self.codes_by_recipient, f"a message to {recipient}")
        return self.codes_by_recipient[recipient]
