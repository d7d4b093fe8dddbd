from django.urls import include, path

from config.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("directory.urls")),
    path("", include("geocoding.urls")),
    path("", include("routing.urls")),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
