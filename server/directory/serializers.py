"""The schema of `directory.json`: it validates imports, renders the file and documents the API."""

from datetime import UTC
from typing import Any

from rest_framework import serializers

from directory.fields import (
    LATITUDE_BOUNDS,
    LONGITUDE_BOUNDS,
    CoordinateField,
    InstitutionNameField,
    KeypadDigitsField,
    ParsedField,
    PartialDateField,
    PurposeListField,
    TextListField,
)
from directory.hours.periods import ALL_DAYS
from directory.phones import format_phone, parse_phone, parse_whatsapp_number

PROTECTION_SCOPES = ["family", "non_family"]
TIME_PATTERN = r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$"

type Record = dict[str, Any]


class SourceSerializer(serializers.Serializer[Record]):
    name = serializers.CharField()
    date = PartialDateField()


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
    name = InstitutionNameField()
    category = serializers.SlugField(allow_null=True)
    purposes = PurposeListField()
    address = serializers.CharField()
    locality = serializers.CharField(allow_null=True)
    lat = CoordinateField(LATITUDE_BOUNDS, other_axis_bounds=LONGITUDE_BOUNDS, allow_null=True)
    lon = CoordinateField(LONGITUDE_BOUNDS, other_axis_bounds=LATITUDE_BOUNDS, allow_null=True)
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
        if (attrs["lat"] is None) != (attrs["lon"] is None):
            raise serializers.ValidationError({"lat": "Set both lat and lon, or neither."})
        return attrs


class RightsTopicTranslationSerializer(serializers.Serializer[Record]):
    title = serializers.CharField()
    subtitle = serializers.CharField(allow_null=True, max_length=32)
    summary = serializers.CharField(allow_null=True)
    body = serializers.CharField(help_text="Markdown.")
    keywords = TextListField()
    sources = TextListField()


class RightsTopicTranslationsSerializer(serializers.Serializer[Record]):
    en = RightsTopicTranslationSerializer(required=False)


class RightsTopicSerializer(RightsTopicTranslationSerializer):
    id = serializers.SlugField()
    order = serializers.IntegerField()
    icon = serializers.SlugField(allow_null=True, help_text="Ionicons name.")
    purposes = PurposeListField()
    protectionScopes = serializers.ListField(child=serializers.ChoiceField(PROTECTION_SCOPES))
    relatedTopicIds = TextListField()
    sourcesDate = PartialDateField()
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
