import hmac

from pydantic import SecretStr


def compute_keyed_hash(value: str, *, secret: SecretStr) -> str:
    """Hash a guessable `value` so that a copy of the database alone cannot reveal it."""
    return hmac.new(secret.get_secret_value().encode(), value.encode(), "sha256").hexdigest()
