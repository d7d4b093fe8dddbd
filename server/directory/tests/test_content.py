"""Checks of server/content/. Loading it also checks the links and phone numbers of every topic."""

import gzip
import re

import pytest
from django.conf import settings
from django.utils import timezone

from directory.document import render_directory
from directory.fields import PURPOSES
from directory.importing.loader import load_content


@pytest.fixture(scope="module")
def content():
    return load_content(settings.CONTENT_DIRECTORY).directory


def list_link_targets(markdown):
    return set(re.findall(r"\]\((.+?)\)", markdown))


def test_every_purpose_has_an_institution(content):
    purposes = {purpose for record in content.institutions for purpose in record["purposes"]}

    assert purposes == set(PURPOSES)


def test_only_police_units_have_no_purpose(content):
    categories = {record["category"] for record in content.institutions if not record["purposes"]}

    assert categories == {"cai", "police_station"}


@pytest.mark.parametrize("field", ["services", "source"])
def test_every_institution_has_services_and_a_source(content, field):
    assert [record["id"] for record in content.institutions if not record[field]] == []


@pytest.mark.parametrize("field", ["title", "subtitle", "summary", "body", "keywords", "sources"])
def test_every_topic_is_complete_in_both_languages(content, field):
    for topic in content.topics:
        assert topic[field], topic["id"]
        assert topic["translations"]["en"][field], topic["id"]


def test_both_languages_of_a_topic_have_the_same_links(content):
    for topic in content.topics:
        english_body = topic["translations"]["en"]["body"]
        assert list_link_targets(english_body) == list_link_targets(topic["body"]), topic["id"]


def test_a_movable_holiday_falls_on_the_next_monday(content):
    holidays = [holiday.isoformat() for holiday in content.holidays]

    assert "2027-01-11" in holidays
    assert "2027-01-06" not in holidays


def test_the_directory_is_under_100_kb_gzipped(content):
    assert len(gzip.compress(render_directory(content, timezone.now()))) < 100_000
