"""A generated certificate chain in the shape of Apple's."""

from base64 import b64encode
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"


class CertificateChain:
    def __init__(self):
        root_key, intermediate_key, self._leaf_key = (
            ec.generate_private_key(ec.SECP256R1()) for _ in range(3)
        )
        root = ("Root", root_key)
        intermediate = ("Intermediate", intermediate_key)
        self.root_certificate = issue_certificate(root, root)
        self._certificates = [
            issue_certificate(("Leaf", self._leaf_key), intermediate, oid=APPLE_LEAF_OID),
            issue_certificate(intermediate, root, oid=APPLE_INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def sign_payload(self, payload):
        x5c = [b64encode(certificate).decode() for certificate in self._certificates]
        key = jwt.Key.load(self._leaf_key, "ES256")
        return jwt.encode(payload, key, "ES256", headers={"x5c": x5c})


def issue_certificate(subject, issuer, *, oid=None):
    """Return a DER certificate. `subject` and `issuer` are pairs of a name and a private key."""
    (subject_name, subject_key), (issuer_name, issuer_key) = subject, issuer
    is_authority = oid != APPLE_LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject_name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(subject_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2200, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(subject_key.public_key()), False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), False
        )
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(extension, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)
