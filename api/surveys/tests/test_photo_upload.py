from io import BytesIO

import pytest
from PIL import ExifTags, Image

from core.tests.helpers import get_errors
from surveys.tests.factories import build_jpeg, list_stored_files
from surveys.tests.helpers import (
    PHOTO_ID,
    PHOTO_PATH,
    SECOND_PHOTO_ID,
    SURVEY_PATH,
    get_impact,
    post_photo,
    put_survey,
)


def build_png():
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


def build_jpeg_with_declared_size(side_px):
    jpeg = bytearray(build_jpeg())
    size_offset = jpeg.index(b"\xff\xc0") + 5
    jpeg[size_offset : size_offset + 4] = side_px.to_bytes(2) * 2
    return bytes(jpeg)


def build_jpeg_with_mistyped_exif_tag():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    text_tag, number_tag = ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    return build_jpeg(exif=exif.tobytes().replace(text_tag, number_tag))


def test_put_lists_only_the_photos_not_yet_uploaded(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID, SECOND_PHOTO_ID])
    post_photo(user_client)

    response = put_survey(user_client, photoIds=[PHOTO_ID, SECOND_PHOTO_ID])

    assert response.json()["missingPhotoIds"] == [SECOND_PHOTO_ID]


def test_survey_is_counted_when_its_last_photo_arrives(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID, SECOND_PHOTO_ID])

    survey_counts = []
    for photo_id in (PHOTO_ID, SECOND_PHOTO_ID):
        post_photo(user_client, photo_id)
        survey_counts.append(get_impact(user_client)["userTotals"]["surveys"])

    assert survey_counts == [0, 1]


def test_survey_is_submitted_when_a_revision_drops_its_missing_photo(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])

    put_survey(user_client, revision=2)

    assert get_impact(user_client)["userTotals"]["surveys"] == 1


def test_resend_returns_the_same_remote_id_and_adds_no_file(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])
    first_upload = post_photo(user_client).json()
    stored_files = list_stored_files()

    second_upload = post_photo(user_client).json()

    assert second_upload == {"remoteId": first_upload["remoteId"]}
    assert list_stored_files() == stored_files


@pytest.mark.django_db(transaction=True)
def test_revision_deletes_only_the_files_of_a_dropped_photo(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID, SECOND_PHOTO_ID])
    post_photo(user_client, SECOND_PHOTO_ID)
    second_photo_files = list_stored_files()
    post_photo(user_client)

    put_survey(user_client, revision=2, photoIds=[SECOND_PHOTO_ID])

    assert list_stored_files() == second_photo_files
    assert user_client.get(PHOTO_PATH).status_code == 404


def test_revision_can_reorder_photos(user_client):
    put_survey(user_client, photoIds=[SECOND_PHOTO_ID, PHOTO_ID])

    response = put_survey(user_client, revision=2, photoIds=[PHOTO_ID, SECOND_PHOTO_ID])

    assert response.json()["photoIds"] == [PHOTO_ID, SECOND_PHOTO_ID]


@pytest.mark.parametrize(
    "build_body",
    [
        pytest.param(lambda: build_jpeg((4096, 16)), id="4,096 px"),
        pytest.param(lambda: build_jpeg().ljust(10 * 1024 * 1024), id="10 MB"),
        pytest.param(lambda: build_jpeg(progressive=True), id="progressive"),
        pytest.param(lambda: build_jpeg(exif=b"Exif\x00\x00malformed"), id="malformed EXIF"),
        pytest.param(build_jpeg_with_mistyped_exif_tag, id="mistyped EXIF tag"),
    ],
)
def test_valid_jpeg_is_accepted(user_client, build_body):
    put_survey(user_client, photoIds=[PHOTO_ID])

    assert post_photo(user_client, body=build_body()).status_code == 200


@pytest.mark.parametrize(
    ("body", "status_code", "code"),
    [
        pytest.param(b"", 400, "invalid_photo", id="empty"),
        pytest.param(b"<html></html>", 400, "invalid_photo", id="text"),
        pytest.param(build_png(), 400, "invalid_photo", id="PNG"),
        pytest.param(build_jpeg((2048, 1536))[:20_000], 400, "invalid_photo", id="truncated"),
        pytest.param(build_jpeg((4097, 16)), 400, "photo_dimensions_too_large", id="4,097 px"),
        pytest.param(
            build_jpeg_with_declared_size(60_000), 400, "photo_dimensions_too_large", id="60,000 px"
        ),
        pytest.param(bytes(10 * 1024 * 1024 + 1), 413, "payload_too_large", id="over 10 MB"),
    ],
)
def test_invalid_body_is_rejected_and_leaves_no_file(user_client, body, status_code, code):
    put_survey(user_client, photoIds=[PHOTO_ID])

    response = post_photo(user_client, body=body)

    assert (response.status_code, get_errors(response)) == (status_code, [(None, code)])
    assert list_stored_files() == []


def test_other_content_type_returns_415(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])

    assert user_client.post(PHOTO_PATH, build_png(), content_type="image/png").status_code == 415


def test_photo_that_the_survey_does_not_list_returns_404(user_client):
    put_survey(user_client, photoIds=[SECOND_PHOTO_ID])

    assert post_photo(user_client).status_code == 404


def test_upload_to_another_owners_survey_returns_404(user_client, other_user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])

    assert post_photo(other_user_client).status_code == 404


def test_deletion_during_an_upload_leaves_no_file(user_client, monkeypatch):
    def delete_survey_while_decoding(jpeg):
        user_client.delete(SURVEY_PATH)
        return jpeg

    put_survey(user_client, photoIds=[PHOTO_ID])
    monkeypatch.setattr("surveys.services.photos.create_thumbnail", delete_survey_while_decoding)

    response = post_photo(user_client)

    assert (response.status_code, list_stored_files()) == (410, [])
