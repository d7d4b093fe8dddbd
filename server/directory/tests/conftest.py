import pytest

from directory.tests.sample_content import run_command, write_sample_content


@pytest.fixture
def content_directory(tmp_path):
    directory = tmp_path / "content"
    write_sample_content(directory)
    return directory


@pytest.fixture
def published_directory(db, client, content_directory):
    run_command("import_content", content_directory)
    return client.get("/directory.json").json()
