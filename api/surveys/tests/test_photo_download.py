from io import BytesIO

from PIL import ExifTags, Image

from core.tests.helpers import get_errors, read_streamed_body
from surveys.tests.factories import build_jpeg, list_stored_files
from surveys.tests.helpers import PHOTO_ID, PHOTO_PATH, post_photo, put_survey


def submit_photo(client, jpeg=None):
    put_survey(client, photoIds=[PHOTO_ID])
    post_photo(client, body=jpeg)


def download_thumbnail(client):
    return Image.open(BytesIO(read_streamed_body(client.get(PHOTO_PATH, {"size": "thumbnail"}))))


def test_download_returns_the_uploaded_bytes(user_client):
    jpeg = build_jpeg((800, 600))
    submit_photo(user_client, jpeg)

    response = user_client.get(PHOTO_PATH, headers={"Accept": "image/*"})

    assert (response["Content-Type"], read_streamed_body(response)) == ("image/jpeg", jpeg)


def test_thumbnail_is_480_px_on_its_longest_side(user_client):
    submit_photo(user_client, build_jpeg((2048, 1536)))

    assert download_thumbnail(user_client).size == (480, 360)


def test_thumbnail_applies_the_exif_orientation(user_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    submit_photo(user_client, build_jpeg((2048, 1536), exif=exif))

    assert download_thumbnail(user_client).size == (360, 480)


def test_unknown_size_is_rejected(user_client):
    response = user_client.get(PHOTO_PATH, {"size": "huge"})

    assert get_errors(response) == [("size", "invalid_choice")]


def test_another_owners_photo_returns_404(user_client, other_user_client):
    submit_photo(user_client)

    assert other_user_client.get(PHOTO_PATH).status_code == 404


def test_photo_not_yet_uploaded_returns_404(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])

    assert user_client.get(PHOTO_PATH).status_code == 404


def test_photo_without_its_file_returns_404(user_client):
    submit_photo(user_client)
    for path in list_stored_files():
        path.unlink()

    assert user_client.get(PHOTO_PATH).status_code == 404
