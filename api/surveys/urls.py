from django.urls import path

from surveys.views import PhotoView, SurveyChangesView, SurveyView

urlpatterns = [
    path("surveys", SurveyChangesView.as_view()),
    path("surveys/<uuid:id>", SurveyView.as_view()),
    path("surveys/<uuid:id>/photos/<uuid:photo_id>", PhotoView.as_view()),
]
