import pytest
from pydantic import ValidationError

from tests.support.platform_sign_in import APPLE_SETTINGS
from true_crime_story.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///stories",
    "MEDIA_DIRECTORY": "media",
    "SESSION_SECRET": "0123456789abcdef" * 2,
    "PUBLIC_URL": "https://stories.example.com",
    "SMTP_HOST": "localhost",
    "MAIL_SENDER": "sign-in@example.com",
}
APPLE_VARIABLES = {
    "APPLE_SIGN_IN__BUNDLE_ID": APPLE_SETTINGS.bundle_id,
    "APPLE_SIGN_IN__SERVICES_ID": APPLE_SETTINGS.services_id,
    "APPLE_SIGN_IN__TEAM_ID": APPLE_SETTINGS.team_id,
    "APPLE_SIGN_IN__KEY_ID": APPLE_SETTINGS.key_id,
    "APPLE_SIGN_IN__PRIVATE_KEY": APPLE_SETTINGS.private_key.get_secret_value(),
}


@pytest.fixture
def load_settings(monkeypatch):
    def load_settings(**variables):
        for name, value in (REQUIRED_VARIABLES | variables).items():
            monkeypatch.setenv(name, value)
        return Settings()

    return load_settings


@pytest.mark.parametrize("secret", ["", "change-me", "a" * 64])
def test_missing_or_weak_secret_is_refused(load_settings, secret):
    with pytest.raises(ValidationError, match="session_secret"):
        load_settings(SESSION_SECRET=secret)


def test_error_does_not_print_the_other_settings(load_settings):
    with pytest.raises(ValidationError) as error:
        load_settings(SMTP_HOST="")

    assert "input_value" not in str(error.value)


def test_address_of_another_database_system_is_refused(load_settings):
    with pytest.raises(ValidationError, match="postgresql://"):
        load_settings(DATABASE_URL="sqlite:///stories.db")


def test_mail_is_encrypted_by_default(load_settings):
    assert load_settings().smtp_security == "starttls"


def test_google_client_ids_are_separated_by_commas(load_settings):
    assert load_settings(GOOGLE_CLIENT_IDS="ios, android").google_client_ids == ["ios", "android"]


def test_apple_settings_are_read_as_a_group(load_settings):
    assert load_settings(**APPLE_VARIABLES).apple_sign_in == APPLE_SETTINGS


@pytest.mark.parametrize("private_key", ["", "AuthKey.p8"])
def test_apple_settings_without_a_usable_key_are_refused(load_settings, private_key):
    with pytest.raises(ValidationError, match="private_key"):
        load_settings(**APPLE_VARIABLES | {"APPLE_SIGN_IN__PRIVATE_KEY": private_key})


def test_certificate_fingerprints_are_stored_in_upper_case(load_settings):
    settings = load_settings(ANDROID_CERTIFICATE_FINGERPRINTS=":".join(["ab"] * 32))

    assert settings.android_certificate_fingerprints == [":".join(["AB"] * 32)]


def test_ios_app_id_without_the_team_id_is_refused(load_settings):
    with pytest.raises(ValidationError, match="ios_app_id"):
        load_settings(IOS_APP_ID="com.example.stories")


def test_public_url_is_joined_with_one_slash(load_settings):
    assert load_settings().build_public_url("/case") == "https://stories.example.com/case"
