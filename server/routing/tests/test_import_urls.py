import functools
import threading
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest
from django.core.management import CommandError

from routing.status import get_routing_status

pytestmark = pytest.mark.django_db


class GeodataHandler(SimpleHTTPRequestHandler):
    def do_GET(self):
        if self.path == "/truncated.zip":
            self.send_response(200)
            self.send_header("Content-Length", "1000")
            self.end_headers()
            self.wfile.write(b"PK")
        else:
            super().do_GET()


@pytest.fixture(scope="module")
def base_url(geodata_directory):
    handler = functools.partial(GeodataHandler, directory=geodata_directory)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_urls_are_imported(run_import, base_url):
    run_import(osm=f"{base_url}/city.osm.pbf", gtfs=f"{base_url}/city.zip")

    assert get_routing_status().transit_ready


def test_http_error_names_the_url(run_import, base_url):
    with pytest.raises(CommandError, match=r"absent\.osm\.pbf: HTTP Error 404"):
        run_import(osm=f"{base_url}/absent.osm.pbf")


def test_dropped_connection_is_reported(run_import, base_url):
    with pytest.raises(CommandError, match="2 bytes read, 998 more expected"):
        run_import(gtfs=f"{base_url}/truncated.zip")
