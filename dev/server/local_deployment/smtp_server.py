import re
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from local_deployment.processes import wait_until

CODE_PATTERN = re.compile(rb"^Subject: (\d{6})", re.MULTILINE)


class SmtpServer:
    """Records the sign-in code of each English message that it accepts."""

    def __init__(self, port: int) -> None:
        self.url = f"smtp://127.0.0.1:{port}"
        self.controller = Controller(self, hostname="127.0.0.1", port=port)
        self.codes_by_recipient: dict[str, str] = {}
        self.pending_failure_count = 0

    def __enter__(self) -> Self:
        self.controller.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.controller.stop()

    # aiosmtpd finds this hook by its name.
    async def handle_DATA(self, server: object, session: object, envelope: Envelope) -> str:  # noqa: N802
        if self.pending_failure_count > 0:
            self.pending_failure_count -= 1
            return "451 Temporary failure"
        [code] = CODE_PATTERN.findall(envelope.original_content or b"")
        self.codes_by_recipient[envelope.rcpt_tos[0]] = code.decode()
        return "250 OK"

    def wait_for_code(self, recipient: str) -> str:
        wait_until(lambda: recipient in self.codes_by_recipient, f"a message to {recipient}")
        return self.codes_by_recipient[recipient]
