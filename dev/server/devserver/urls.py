from django.urls import path

from config import urls as production
from devserver.mailbox import get_latest_code

urlpatterns = [*production.urlpatterns, path("dev/mailbox", get_latest_code)]

handler400 = production.handler400
handler404 = production.handler404
handler500 = production.handler500
