import io
from zipfile import ZipFile

from core.tests.helpers import read_streamed_body
from exports.tests.helpers import read_rows
from surveys.tests.factories import create_survey


def read_site_names(response):
    with ZipFile(io.BytesIO(read_streamed_body(response))) as archive:
        return [row["site_name"] for row in read_rows(archive, "surveys.csv")]


def test_export_holds_only_own_surveys(user, user_client, other_user):
    create_survey(user, siteName="Own reef")
    create_survey(other_user, siteName="Other reef")

    assert read_site_names(user_client.get("/account/export")) == ["Own reef"]


def test_export_without_surveys_has_no_rows(user_client):
    assert read_site_names(user_client.get("/account/export")) == []


def test_export_is_zip_attachment(user_client):
    response = user_client.get("/account/export", HTTP_ACCEPT="application/zip")

    assert response["Content-Type"] == "application/zip"
    assert response["Content-Disposition"] == 'attachment; filename="clearfathom-surveys.zip"'


def test_export_declares_its_length(user_client):
    response = user_client.get("/account/export")

    assert int(response["Content-Length"]) == len(read_streamed_body(response))
