"""Colombian phone numbers."""

import re

COUNTRY_CODE = "+57"
SHORT_CODE = r"1[0-9]{2}"
LANDLINE = r"60[0-9]{8}"
MOBILE = r"3[0-9]{9}"
TOLL_FREE = r"018000[0-9]{6}"
# Includes typographic dashes, and the invisible direction marks around a number copied from a chat.
SEPARATOR = r"[\s().,'\-\u2010-\u2015\u200e\u202a-\u202e]"


def strip_phone_formatting(text: str) -> str:
    """Removes separators and the country code."""
    digits = re.sub(SEPARATOR, "", text)
    return re.sub(r"^\+?57(?=[0-9]{10}$)", "", digits)


def parse_phone(text: str) -> str:
    """Returns the digits to dial in Colombia, or raises `ValueError` with the cause."""
    digits = strip_phone_formatting(text)
    # A spreadsheet drops the leading zero of a toll-free number.
    if re.fullmatch(TOLL_FREE, f"0{digits}"):
        return f"0{digits}"
    if re.fullmatch(f"{SHORT_CODE}|{LANDLINE}|{MOBILE}|{TOLL_FREE}", digits):
        return digits

    if re.fullmatch(r"\d+E\+\d+", digits, re.IGNORECASE):
        raise ValueError(
            f"{text!r} is in scientific notation, which loses digits. "
            "Format the column as text and enter the number again."
        )
    if re.fullmatch(r"\d{7}", digits):
        raise ValueError(f"{text!r} has no area code. Landlines in Bogotá start with 601.")
    raise ValueError(
        f"{text!r} is not one Colombian phone number. "
        "Expected a form such as 123, 601 380 8400, 300 755 1846 or 01 8000 112 137."
    )


def parse_whatsapp_number(text: str) -> str:
    """Returns the number in E.164 format, or raises `ValueError` with the cause."""
    digits = parse_phone(text)
    if not re.fullmatch(f"{MOBILE}|{LANDLINE}", digits):
        raise ValueError(f"{text!r} is not a 10-digit number, which WhatsApp requires.")
    return COUNTRY_CODE + digits


def format_phone(digits: str) -> str:
    """Groups a result of `parse_phone` for display."""
    if re.fullmatch(TOLL_FREE, digits):
        return f"01 8000 {digits[6:9]} {digits[9:]}"
    if re.fullmatch(LANDLINE, digits):
        return f"({digits[:3]}) {digits[3:6]} {digits[6:]}"
    if re.fullmatch(MOBILE, digits):
        return f"{digits[:3]} {digits[3:6]} {digits[6:]}"
    return digits
