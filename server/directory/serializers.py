"""The schema of `directory.json`: it validates imports, renders the file and documents the API."""

from collections.abc import Callable
from datetime import UTC
from typing import Any

from rest_framework import serializers

from directory.hours.periods import ALL_DAYS
from directory.phones import format_phone, parse_phone, parse_whatsapp_number
from directory.validators import validate_coordinates, validate_not_shelter, validate_partial_date

PURPOSES = ["information", "health", "protection", "justice"]
PROTECTION_SCOPES = ["family", "non_family"]
TIME_PATTERN = r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$"

type Record = dict[str, Any]


class ParsedField(serializers.CharField):
    """Text that `parse` normalizes, or rejects with a `ValueError`."""

    def __init__(self, parse: Callable[[str], str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.parse = parse

    def to_internal_value(self, data: Any) -> str:
        try:
            return self.parse(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from error


class KeypadDigitsField(serializers.RegexField):
    """A menu option or an extension, keyed in after the call connects."""

    default_error_messages = {"invalid": "Expected one number of 1 to 6 digits."}

    def __init__(self) -> None:
        super().__init__(r"^[0-9]{1,6}$", allow_null=True)


class TextListField(serializers.ListField):
    child = serializers.CharField()


class PurposeListField(serializers.ListField):
    child = serializers.ChoiceField(
        PURPOSES,
        error_messages={
            "invalid_choice": f"Unknown purpose '{{input}}'. Expected {', '.join(PURPOSES)}."
        },
    )


class SourceSerializer(serializers.Serializer[Record]):
    name = serializers.CharField()
    date = serializers.CharField(
        allow_null=True,
        validators=[validate_partial_date],
        help_text="YYYY-MM-DD, YYYY-MM or YYYY.",
    )


class OpeningPeriodSerializer(serializers.Serializer[Record]):
    days = serializers.ListField(child=serializers.ChoiceField(ALL_DAYS), allow_empty=False)
    opens = serializers.RegexField(TIME_PATTERN, help_text="Bogotá time.")
    closes = serializers.RegexField(TIME_PATTERN, help_text="Bogotá time, after `opens`.")

    def validate(self, attrs: Record) -> Record:
        if attrs["closes"] <= attrs["opens"]:
            raise serializers.ValidationError({"closes": "closes must be after opens."})
        return attrs


class InstitutionTranslationSerializer(serializers.Serializer[Record]):
    hours = serializers.CharField(allow_null=True)
    services = TextListField()


class InstitutionTranslationsSerializer(serializers.Serializer[Record]):
    en = InstitutionTranslationSerializer(required=False)


class InstitutionSerializer(serializers.Serializer[Record]):
    id = serializers.SlugField()
    name = serializers.CharField(validators=[validate_not_shelter])
    category = serializers.SlugField(allow_null=True)
    purposes = PurposeListField()
    address = serializers.CharField()
    locality = serializers.CharField(allow_null=True)
    lat = serializers.FloatField(allow_null=True)
    lon = serializers.FloatField(allow_null=True)
    phone = ParsedField(parse_phone, allow_null=True, help_text="Dialable digits.")
    phoneMenuOption = KeypadDigitsField()
    phoneExtension = KeypadDigitsField()
    hours = serializers.CharField(allow_null=True)
    openingPeriods = OpeningPeriodSerializer(
        many=True, allow_null=True, allow_empty=False, help_text="Null if the hours are unknown."
    )
    services = TextListField()
    source = SourceSerializer(allow_null=True)  # type: ignore[assignment]
    translations = InstitutionTranslationsSerializer()

    def validate(self, attrs: Record) -> Record:
        validate_coordinates(attrs["lat"], attrs["lon"])
        return attrs


class RightsTopicTranslationSerializer(serializers.Serializer[Record]):
    title = serializers.CharField()
    subtitle = serializers.CharField(allow_blank=True, max_length=32)
    summary = serializers.CharField(allow_blank=True)
    body = serializers.CharField(help_text="Markdown.")
    keywords = TextListField()
    sources = TextListField()


class RightsTopicTranslationsSerializer(serializers.Serializer[Record]):
    en = RightsTopicTranslationSerializer(required=False)


class RightsTopicSerializer(RightsTopicTranslationSerializer):
    id = serializers.SlugField()
    order = serializers.IntegerField()
    icon = serializers.SlugField(help_text="Ionicons name.")
    purposes = PurposeListField()
    protectionScopes = serializers.ListField(child=serializers.ChoiceField(PROTECTION_SCOPES))
    relatedTopicIds = TextListField()
    sourcesDate = serializers.CharField(allow_null=True, validators=[validate_partial_date])
    translations = RightsTopicTranslationsSerializer()


class HelplineTranslationSerializer(serializers.Serializer[Record]):
    name = serializers.CharField()
    description = serializers.CharField()
    hours = serializers.CharField(allow_null=True)


class HelplineTranslationsSerializer(serializers.Serializer[Record]):
    en = HelplineTranslationSerializer(required=False)


class HelplineSerializer(HelplineTranslationSerializer):
    id = serializers.SlugField()
    order = serializers.IntegerField()
    phone = ParsedField(parse_phone, help_text="Dialable digits.")
    phoneLabel = serializers.SerializerMethodField("get_phone_label")
    phoneMenuOption = KeypadDigitsField()
    whatsapp = ParsedField(parse_whatsapp_number, allow_null=True, help_text="E.164 number.")
    source = SourceSerializer(allow_null=True)  # type: ignore[assignment]
    translations = HelplineTranslationsSerializer()

    def get_phone_label(self, helpline: Record) -> str:
        return format_phone(helpline["phone"])


class DirectorySerializer(serializers.Serializer[Record]):
    version = serializers.CharField(help_text="Hash of the content.")
    updatedAt = serializers.DateTimeField(default_timezone=UTC)
    institutions = InstitutionSerializer(many=True)
    topics = RightsTopicSerializer(many=True)
    helplines = HelplineSerializer(many=True)
    holidays = serializers.ListField(
        child=serializers.DateField(), help_text="Colombian public holidays."
    )
