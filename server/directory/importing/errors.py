from collections.abc import Iterator
from contextlib import contextmanager

from django.core.management.base import CommandError


class ContentError(CommandError):
    """Invalid content. Each message starts with its location: file, row and column."""

    def __init__(self, *messages: str) -> None:
        super().__init__("\n".join([f"{len(messages)} error(s); nothing was written.", *messages]))
        self.messages = messages


class ErrorCollector:
    """Collects the errors of an import, so that one run reports all of them."""

    def __init__(self) -> None:
        self.messages: list[str] = []

    def add_error(self, location: str, message: str) -> None:
        self.messages.append(f"{location}: {message}")

    @contextmanager
    def collect_errors(self) -> Iterator[None]:
        """Records a `ContentError` raised in the block, and continues after the block."""
        try:
            yield
        except ContentError as error:
            self.messages += error.messages

    def raise_errors(self) -> None:
        if self.messages:
            raise ContentError(*self.messages)
