from django.conf import settings
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView


class ClientAddressThrottle(SimpleRateThrottle):
    """Applies `RATE_LIMIT` per client address.

    The counters live in Django's default cache, which is the worker's memory, under a keyed hash
    of the address.
    """

    def get_rate(self) -> str | None:
        return settings.RATE_LIMIT or None

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return salted_hmac("rate-limit", self.get_ident(request), algorithm="sha256").hexdigest()
