from django.urls import path

from catalog.views import TaxonListView

urlpatterns = [path("taxa", TaxonListView.as_view())]
