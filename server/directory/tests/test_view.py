import gzip
import json

import pytest

pytestmark = pytest.mark.django_db


def test_answers_503_before_the_first_import(client):
    response = client.get("/directory.json")

    assert (response.status_code, response.json()["code"]) == (503, "directory_unavailable")


def test_the_etag_is_the_version(client, published_directory):
    assert client.get("/directory.json")["ETag"] == f'W/"{published_directory["version"]}"'


@pytest.mark.parametrize("etag_template", ['W/"{version}"', '"{version}"'])
def test_answers_304_to_the_current_version(client, published_directory, etag_template):
    etag = etag_template.format(version=published_directory["version"])

    response = client.get("/directory.json", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_sends_the_directory_to_an_outdated_version(client, published_directory):
    response = client.get("/directory.json", headers={"If-None-Match": '"outdated"'})

    assert response.json() == published_directory


def test_compresses_for_a_client_that_accepts_gzip(client, published_directory):
    response = client.get("/directory.json", headers={"Accept-Encoding": "br, gzip;q=0.5"})

    assert (response["Content-Encoding"], response["Vary"]) == ("gzip", "Accept-Encoding")
    assert json.loads(gzip.decompress(response.content)) == published_directory


def test_does_not_compress_for_a_client_that_refuses_gzip(client, published_directory):
    response = client.get("/directory.json", headers={"Accept-Encoding": "gzip;q=0"})

    assert "Content-Encoding" not in response


def test_a_request_after_the_poll_interval_reads_only_the_version(
    client, published_directory, django_assert_num_queries
):
    with django_assert_num_queries(1) as queries:
        client.get("/directory.json")

    assert "body" not in queries[0]["sql"]


def test_a_request_within_the_poll_interval_makes_no_query(
    client, published_directory, settings, django_assert_num_queries
):
    settings.DIRECTORY_POLL_INTERVAL_S = 3600
    client.get("/directory.json")

    with django_assert_num_queries(0):
        assert client.get("/directory.json").json() == published_directory
