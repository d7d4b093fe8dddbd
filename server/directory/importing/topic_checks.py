"""Checks that a topic's links resolve and that its phone numbers are listed helplines."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from directory.importing.errors import ErrorCollector
from directory.importing.records import ENGLISH_PATH, FieldPath, SourceRecord
from directory.phones import strip_phone_formatting
from directory.serializers import Record

SCREEN_NAMES = {"helplines", "safety-plan", "self-check", "settings", "support-network"}
UNSUPPORTED_NODE_TYPES = {"code_block", "fence", "image", "html_block", "html_inline", "table"}
PHONE_LINK = re.compile(r"(?:tel:|https://wa\.me/)(.*)")
UNPARSED_LINK = re.compile(r"\[[^\[\]]*\] ?\([^()]*\)")
# Seven or more digits, other than a range of years.
LONG_NUMBER = r"\b(?!(?:19|20)\d\d-20\d\d\b)(\d(?:[ ()-]{0,2}\d){6,})"
# A short code needs a preceding word that tells it from the number of an article.
SHORT_NUMBER = r"\b(?:l[ií]nea|line|llam\w+ al|marc\w+(?: al| el)?|call|dial) (1\d\d)\b"
PHONE_IN_TEXT = re.compile(f"{LONG_NUMBER}|{SHORT_NUMBER}", re.IGNORECASE)
MARKDOWN_PARSER = MarkdownIt().enable("table")


@dataclass(frozen=True)
class AllowedReferences:
    links: set[str]
    phone_numbers: set[str]


def list_allowed_references(topic_ids: set[str], helplines: list[Record]) -> AllowedReferences:
    phones = {helpline["phone"] for helpline in helplines}
    whatsapp_numbers = {helpline["whatsapp"] for helpline in helplines if helpline["whatsapp"]}
    return AllowedReferences(
        links={
            *(f"topic:{topic_id}" for topic_id in topic_ids),
            *(f"screen:{name}" for name in SCREEN_NAMES),
            *(f"tel:{phone}" for phone in phones),
            *(f"https://wa.me/{number.removeprefix('+')}" for number in whatsapp_numbers),
        },
        phone_numbers=phones | {strip_phone_formatting(number) for number in whatsapp_numbers},
    )


def check_topic(topic: SourceRecord, allowed: AllowedReferences, errors: ErrorCollector) -> None:
    for topic_id in topic.data["relatedTopicIds"]:
        if f"topic:{topic_id}" not in allowed.links:
            errors.add_error(
                topic.locate_field(("relatedTopicIds",)), f"Unknown topic '{topic_id}'."
            )

    texts_by_path: dict[FieldPath, Record] = {(): topic.data}
    if english := topic.data["translations"].get("en"):
        texts_by_path[ENGLISH_PATH] = english
    for path, texts in texts_by_path.items():
        for field_name in ("subtitle", "summary", "body"):
            for message in _find_markdown_errors(texts[field_name] or "", allowed):
                errors.add_error(topic.locate_field((*path, field_name)), message)


def _find_markdown_errors(markdown: str, allowed: AllowedReferences) -> Iterator[str]:
    for node in SyntaxTreeNode(MARKDOWN_PARSER.parse(markdown)).walk():
        if node.type in UNSUPPORTED_NODE_TYPES:
            yield f"Markdown of type '{node.type}' is not supported."
        elif node.type == "link":
            yield from _find_link_errors(str(node.attrs["href"]), _get_text(node), allowed)
        elif node.type == "inline":
            text = _get_text(node)
            for link in UNPARSED_LINK.findall(text):
                yield f"'{link}' is not a valid link. Expected [label](target), without spaces."
            for number in _find_phone_numbers(text):
                if number not in allowed.phone_numbers:
                    yield f"The phone number {number} is not a listed helpline."


def _find_link_errors(target: str, label: str, allowed: AllowedReferences) -> Iterator[str]:
    if target not in allowed.links:
        yield f"The link '{target}' is not a topic, a screen or a listed helpline."
    elif phone_link := PHONE_LINK.fullmatch(target):
        label_digits = re.sub(r"\D", "", label)
        if label_digits and strip_phone_formatting(phone_link[1]) not in label_digits:
            yield f"The link label '{label}' shows another number than '{target}'."


def _find_phone_numbers(text: str) -> list[str]:
    return [
        strip_phone_formatting(long_number or short_code)
        for long_number, short_code in PHONE_IN_TEXT.findall(text)
    ]


def _get_text(node: SyntaxTreeNode) -> str:
    return "".join(
        child.content if child.type == "text" else " "
        for child in node.walk()
        if child.type in {"text", "softbreak"}
    )
