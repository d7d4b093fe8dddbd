"""Compares two directories."""

from dataclasses import dataclass

from directory.serializers import Record

SECTIONS = ["institutions", "topics", "helplines"]


@dataclass(frozen=True)
class SectionChanges:
    previous_count: int
    added_ids: list[str]
    removed_ids: list[str]
    changed_fields_by_id: dict[str, list[str]]


type Changes = dict[str, SectionChanges]


def compare_directories(previous: Record, current: Record) -> Changes:
    """`previous` is empty before the first publication."""
    return {
        section: _compare_records(previous.get(section, []), current[section])
        for section in SECTIONS
    }


def format_changes(changes: Changes) -> str:
    """One line of counts per section, then one per record unless the whole section is new."""
    lines = []
    for name, section in changes.items():
        lines.append(
            f"{name}: {len(section.added_ids)} added, "
            f"{len(section.changed_fields_by_id)} changed, {len(section.removed_ids)} removed"
        )
        if section.previous_count:
            lines += [f"  added {record_id}" for record_id in section.added_ids]
        lines += [
            f"  changed {record_id}: {', '.join(fields)}"
            for record_id, fields in section.changed_fields_by_id.items()
        ]
        lines += [f"  removed {record_id}" for record_id in section.removed_ids]
    return "\n".join(lines)


def _compare_records(previous_records: list[Record], records: list[Record]) -> SectionChanges:
    previous = {record["id"]: record for record in previous_records}
    current = {record["id"]: record for record in records}
    return SectionChanges(
        previous_count=len(previous),
        added_ids=sorted(current.keys() - previous.keys()),
        removed_ids=sorted(previous.keys() - current.keys()),
        changed_fields_by_id={
            record_id: [name for name in record if record[name] != previous[record_id].get(name)]
            for record_id, record in current.items()
            if record_id in previous and record != previous[record_id]
        },
    )
