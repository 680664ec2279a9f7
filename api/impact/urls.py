from django.urls import path

from impact.views import ImpactView

urlpatterns = [path("impact", ImpactView.as_view())]
