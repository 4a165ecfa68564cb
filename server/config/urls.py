from django.contrib import admin
from django.urls import include, path

from common.views import HealthView

admin.site.site_header = "Galpi back office"
admin.site.site_title = "Galpi"
admin.site.index_title = "Catalogue and accounts"
admin.site.site_url = None
admin.site.enable_nav_sidebar = False

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("papers.urls")),
    path("", include("backup.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
