from django.urls import path

from directory.views import DirectoryView

urlpatterns = [path("directory.json", DirectoryView.as_view())]
