"""Crops an OSM file to the coverage area."""

from pathlib import Path

import osmium

from routing.importing.errors import GeodataImportError
from routing.region import is_in_coverage


def crop_osm_file(input_path: Path, output_path: Path) -> None:
    """Keeps the nodes in the coverage area, and the whole ways and the relations that use them."""
    try:
        tracker = _track_covered_objects(input_path)
    except RuntimeError as error:
        raise GeodataImportError(f"The --osm file is not valid OSM data: {error}") from error
    with osmium.SimpleWriter(output_path) as writer:
        osmium.apply(str(input_path), tracker.id_filter(), writer)


def _track_covered_objects(input_path: Path) -> osmium.IdTracker:
    tracker = osmium.IdTracker()
    for node in osmium.FileProcessor(input_path, osmium.osm.NODE):
        if isinstance(node, osmium.osm.Node) and is_in_coverage(node.lat, node.lon):
            tracker.add_node(node.id)
    tracker.complete_forward_references(input_path)
    if len(tracker.way_ids()) == 0:
        raise GeodataImportError("The --osm file has no ways in Bogotá.")
    tracker.complete_backward_references(input_path)
    return tracker
