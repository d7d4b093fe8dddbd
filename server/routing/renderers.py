from collections.abc import Mapping
from typing import Any

import msgspec
from rest_framework.renderers import JSONRenderer


class RouteRenderer(JSONRenderer):
    """Encodes a geometry's hundreds of floats much faster than the standard library does."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        # DRF's error messages are `str` subclasses, which msgspec passes to `enc_hook`.
        return msgspec.json.encode(data, enc_hook=str)
