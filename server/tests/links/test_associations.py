import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["AB"] * 32)


async def test_apple_file_names_the_app_and_its_paths(client, settings):
    settings.ios_app_id = "TEAM123456.com.example.stories"

    response = await client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": ["TEAM123456.com.example.stories"],
            "components": [{"/": "/case/*"}, {"/": "/latest"}],
        }
    ]


async def test_android_file_names_the_package_and_its_certificates(client, settings):
    settings.android_package_name = "com.example.stories"
    settings.android_certificate_fingerprints = [FINGERPRINT]

    [statement] = (await client.get(ANDROID_PATH)).json()

    assert statement == {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": "com.example.stories",
            "sha256_cert_fingerprints": [FINGERPRINT],
        },
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_file_without_settings_is_not_found(client, path):
    assert (await client.get(path)).status_code == 404
