import re

from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from config.errors import ApiError, ErrorSerializer
from directory.publishing import get_publication
from directory.serializers import DirectorySerializer

# Matches `gzip` in Accept-Encoding unless its quality value is zero.
ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


class DirectoryView(APIView):
    @extend_schema(
        operation_id="getDirectory",
        tags=["directory"],
        parameters=[OpenApiParameter("If-None-Match", str, OpenApiParameter.HEADER)],
        responses={
            200: DirectorySerializer,
            304: OpenApiResponse(description="`If-None-Match` has the current version."),
            503: ErrorSerializer,
        },
    )
    def get(self, request: Request) -> HttpResponseBase:
        """The published institutions, rights topics, helplines and public holidays."""
        publication = get_publication()
        if publication is None:
            raise ApiError(503, "directory_unavailable", "No directory is published.")

        headers = {
            # Weak, because the compressed and uncompressed bodies share it.
            "ETag": f'W/"{publication.version}"',
            "Cache-Control": "public, no-cache",
            "Vary": "Accept-Encoding",
        }
        body = publication.body
        if ACCEPTS_GZIP.search(request.headers.get("Accept-Encoding", "")):
            headers["Content-Encoding"] = "gzip"
            body = publication.gzip_body

        response = HttpResponse(body, content_type="application/json", headers=headers)
        return (
            get_conditional_response(request, etag=headers["ETag"], response=response) or response
        )
