def test_apple_association_lists_app_id(anonymous_client, settings):
    settings.IOS_APP_ID = "ABCDE12345.org.example.app"

    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.org.example.app"]}}


def test_asset_links_share_credentials_with_android_package(anonymous_client, settings):
    settings.ANDROID_PACKAGE_NAME = "org.example.app"
    settings.ANDROID_CERT_FINGERPRINTS = ["AB:CD"]

    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "org.example.app",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
