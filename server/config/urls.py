from django.urls import include, path, re_path

from config.errors import handle_not_found
from config.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("directory.urls")),
    path("", include("geocoding.urls")),
    path("", include("routing.urls")),
    # A pattern rather than `handler404`, which Django replaces with an HTML page in development.
    re_path("", handle_not_found),
]

handler400 = "config.errors.handle_bad_request"
handler500 = "config.errors.handle_server_error"
