from datetime import date

import pytest

from directory.importing.loader import load_content
from directory.tests.sample_content import list_errors, write_topic


def load_topic(content_directory):
    return load_content(content_directory).directory.topics[0]


@pytest.mark.parametrize(
    "body",
    [
        "Lee [este tema](topic:protection) y haz [tu plan](screen:safety-plan).",
        "Llama al [01 8000 112 137](tel:018000112137) o al [(601) 380 8400](tel:6013808400).",
        "Escribe al [300 755 1846](https://wa.me/573007551846).",
        "Ley 1257 de 2008, artículo 118. Sentencia C-754 de 2015. Plan 2020-2024.",
    ],
)
def test_accepts_known_links_helplines_and_citations(content_directory, body):
    write_topic(content_directory, "es", body)

    assert load_topic(content_directory)["body"] == body


@pytest.mark.parametrize("language", ["es", "en"])
@pytest.mark.parametrize(
    ("body", "expected_cause"),
    [
        ("[tema](topic:missing)", "'topic:missing' is not a topic"),
        ("[mapa](screen:map)", "'screen:map' is not a topic, a screen"),
        ("[sitio](https://example.org)", "'https://example.org' is not a topic"),
        ("[Personería](tel:143)", "'tel:143' is not a topic, a screen or a listed helpline"),
        ("[122](tel:123)", "shows another number"),
        ("Llama al **143**.", "143 is not a listed helpline"),
        ("Su número es 01 8000 919 748.", "018000919748 is not a listed helpline"),
        ("Su número es 380 8401.", "3808401 is not a listed helpline"),
        ("![foto](https://example.org/a.png)", "'image'"),
        ("<div>texto</div>", "'html_block'"),
        ("Texto\n\n    Llama al 143.", "'code_block'"),
        ("[Línea](tel: 123)", "'[Línea](tel: 123)' is not a valid link"),
        ("[Línea] (tel:123)", "is not a valid link"),
    ],
)
def test_rejects_an_invalid_body_with_the_cause(content_directory, language, body, expected_cause):
    write_topic(content_directory, language, body)

    [error] = list_errors(content_directory)
    assert error.startswith(f"protection.{language}.md, body: ")
    assert expected_cause in error


def test_rejects_an_unknown_related_topic(content_directory):
    write_topic(content_directory, "es", related_topic_ids=["missing"])

    assert list_errors(content_directory) == [
        "protection.es.md, related_topic_ids: Unknown topic 'missing'."
    ]


def test_requires_the_english_file(content_directory):
    english_path = content_directory / "topics" / "protection.en.md"
    english_path.unlink()

    assert list_errors(content_directory) == [f"{english_path}: No such file."]


def test_locates_an_error_in_the_english_front_matter(content_directory):
    write_topic(content_directory, "en", title="")

    assert list_errors(content_directory) == [
        "protection.en.md, title: This field may not be blank."
    ]


def test_requires_a_summary_in_each_language(content_directory):
    write_topic(content_directory, "en", summary=None)

    assert list_errors(content_directory) == ["protection.en.md, summary: This field is required."]


def test_rejects_malformed_front_matter(content_directory):
    (content_directory / "topics" / "protection.es.md").write_text("---\ntitle: a: b\n---\nTexto")

    [error] = list_errors(content_directory)
    assert error.startswith("protection.es.md: Invalid front matter:")


def test_rejects_a_file_without_front_matter(content_directory):
    (content_directory / "topics" / "protection.es.md").write_text("Texto")

    assert list_errors(content_directory) == [
        "protection.es.md: Expected front matter between two '---' lines."
    ]


def test_rejects_an_unquoted_address_that_yaml_truncates(content_directory):
    text = "---\nsummary: Ve a la Calle 26 # 57-83.\n---\nTexto"
    (content_directory / "topics" / "protection.es.md").write_text(text)

    [error] = list_errors(content_directory)
    assert error.startswith("protection.es.md: '# 57-83.' is read as a comment.")


def test_accepts_a_quoted_address(content_directory):
    write_topic(content_directory, "es", summary="Ve a la Calle 26 # 57-83.")

    assert load_topic(content_directory)["summary"] == "Ve a la Calle 26 # 57-83."


def test_rejects_a_file_name_without_a_language(content_directory):
    (content_directory / "topics" / "salud.md").write_text("Texto")

    assert list_errors(content_directory) == [
        "salud.md: Expected the file name <id>.es.md or <id>.en.md."
    ]


def test_accepts_an_unquoted_sources_date(content_directory):
    write_topic(content_directory, "es", sources_date=date(2026, 10, 1))

    assert load_topic(content_directory)["sourcesDate"] == "2026-10-01"


def test_rejects_a_repeated_key(content_directory):
    text = "---\nkeywords: [golpes]\nkeywords: [amenazas]\n---\nTexto"
    (content_directory / "topics" / "protection.es.md").write_text(text)

    assert list_errors(content_directory) == ["protection.es.md: Repeated keys: keywords."]
