"""Every route, with a valid request and its outcome for each role.

The requests concern a case from last week. The reader has unlocked it, and has a vote, a shelf
item, a highlight and progress in it, and an expired purchase. The other roles have no records.
The subscriber has Premium. The editor has an account and a back-office session.
"""

from collections.abc import Callable
from dataclasses import dataclass, field

ROLES = ("guest", "reader", "another reader", "subscriber", "editor")
SIGN_IN_REDIRECT = "redirect to sign-in"


@dataclass(frozen=True)
class RouteRow:
    """Placeholders in the path and in text values are filled from the `route_values` fixture."""

    route: str
    # In the order of ROLES: an error code, SIGN_IN_REDIRECT, or what `read_result` returns.
    expected: tuple
    read_result: Callable = lambda response: response.status_code
    path_values: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    json: dict | None = None
    form: dict = field(default_factory=dict)


def expect_for_everyone(outcome):
    return (outcome,) * len(ROLES)


def expect_for_accounts(outcome):
    return ("account_required", outcome, outcome, outcome, outcome)


def expect_for_editor(outcome, *, signed_out_outcome=SIGN_IN_REDIRECT):
    return (*[signed_out_outcome] * 4, outcome)


def count_items(response):
    return len(response.json()["items"])


def has_timeline(response):
    return response.json()["timeline"] is not None


def get_badge(response):
    return response.json()["access"]["badge"]


def get_email(response):
    return response.json()["email"].removesuffix("@example.com")


NO_ACCOUNT = "account_required"
ONLY_READER_HAS_ITEMS = (NO_ACCOUNT, 1, 0, 0, 0)
OWN_EMAILS = (NO_ACCOUNT, "reader", "another-reader", "subscriber", "editor")
LOCKED, NOT_VOTED = "full_access_required", "vote_required"
FOREIGN_PURCHASE = "purchase_owned_by_another_account"
TIMESTAMP = {"updatedAt": "{now}"}
HIGHLIGHT = {
    "id": "{highlight_id}",
    "chapterId": "{chapter_id}",
    "start": 4,
    "end": 8,
    "quote": "lamp",
    "isDeleted": False,
    **TIMESTAMP,
}
READER_WRITES = [
    RouteRow(
        "POST /unlocks",
        (NO_ACCOUNT, "case_already_open", 201, "case_already_open", 201),
        json={"caseId": "{case_id}"},
    ),
    RouteRow(
        "PUT /votes/{case_id}",
        expect_for_accounts(200),
        json={"optionId": "{option_id}", **TIMESTAMP},
    ),
    RouteRow("PUT /shelf/{case_id}", expect_for_accounts(200), json=TIMESTAMP),
    # The id is that of the reader's highlight.
    RouteRow("PUT /highlights", (NO_ACCOUNT, 200, *["invalid_request"] * 3), json=HIGHLIGHT),
    RouteRow(
        "PUT /progress",
        expect_for_accounts(200),
        json={"caseId": "{case_id}", "chapterIndex": 1, "offset": 0.5, **TIMESTAMP},
    ),
    RouteRow(
        "POST /subscriptions/receipt",
        (NO_ACCOUNT, 200, FOREIGN_PURCHASE, FOREIGN_PURCHASE, FOREIGN_PURCHASE),
        json={"store": "app_store", "receipt": "dev:expired:monthly:1"},
    ),
]
API_ROWS = [
    *READER_WRITES,
    RouteRow("GET /health", expect_for_everyone(200)),
    RouteRow("POST /auth/email/request", expect_for_everyone(202), json={"email": "{email}"}),
    RouteRow(
        "POST /auth/email/verify",
        expect_for_everyone("code_expired"),
        json={"email": "{email}", "code": "123456"},
    ),
    RouteRow("POST /auth/nonce", expect_for_everyone(201)),
    RouteRow(
        "POST /auth/platform",
        expect_for_everyone("invalid_identity_token"),
        json={"provider": "google", "identityToken": "new@example.com", "nonce": "not issued"},
    ),
    RouteRow("POST /auth/apple/callback", expect_for_everyone(303), form={"state": "state"}),
    RouteRow("POST /auth/sign-out", expect_for_accounts(204)),
    RouteRow("GET /me", OWN_EMAILS, get_email),
    RouteRow("PATCH /me", OWN_EMAILS, get_email, json={"textSize": 20}),
    RouteRow("DELETE /me", expect_for_accounts(204)),
    RouteRow("GET /schedule", expect_for_everyone(200)),
    # The draft is listed for nobody.
    RouteRow("GET /cases", expect_for_everyone(1), count_items, query={"lang": "en"}),
    RouteRow(
        "GET /cases/{case_id}",
        ("free_preview", "unlocked", "premium", "premium", "premium"),
        get_badge,
    ),
    RouteRow("GET /chapters/{chapter_id}", expect_for_everyone(200)),
    RouteRow(
        "GET /chapters/{chapter_id}",
        expect_for_accounts(200),
        path_values={"chapter_id": "{locked_chapter_id}"},
    ),
    RouteRow(
        "GET /chapters/{chapter_id}",
        expect_for_everyone("chapter_not_found"),
        path_values={"chapter_id": "{draft_chapter_id}"},
    ),
    RouteRow("GET /casefiles/{case_id}", (NO_ACCOUNT, True, False, True, False), has_timeline),
    RouteRow("GET /chapters/{chapter_id}/audio", (NO_ACCOUNT, 1, LOCKED, 1, LOCKED), count_items),
    RouteRow("GET /media/illustrations/{file_name}", expect_for_everyone(200)),
    # Only the signature opens an audio file, whoever asks.
    RouteRow(
        "GET /media/audio/{file_name}",
        expect_for_everyone("invalid_audio_url"),
        query={"expires": 9_999_999_999, "signature": "unsigned"},
    ),
    RouteRow("GET /votes/{case_id}/results", (NO_ACCOUNT, 200, NOT_VOTED, NOT_VOTED, NOT_VOTED)),
    RouteRow("GET /votes", ONLY_READER_HAS_ITEMS, count_items),
    RouteRow("GET /progress", ONLY_READER_HAS_ITEMS, count_items),
    RouteRow("GET /shelf", ONLY_READER_HAS_ITEMS, count_items),
    RouteRow("GET /highlights", ONLY_READER_HAS_ITEMS, count_items),
    RouteRow("DELETE /shelf/{case_id}", expect_for_accounts(200), query=TIMESTAMP),
    RouteRow(
        "PUT /devices",
        expect_for_everyone(204),
        json={"token": "{token}", "platform": "ios", "language": "en"},
    ),
    RouteRow("DELETE /devices/{token}", expect_for_everyone(204)),
]
PUBLIC_ROWS = [
    RouteRow("GET /openapi.json", expect_for_everyone(200)),
    RouteRow("POST /subscriptions/notifications/{store}", expect_for_everyone("invalid_receipt")),
    RouteRow("GET /.well-known/apple-app-site-association", expect_for_everyone("not_found")),
    RouteRow("GET /.well-known/assetlinks.json", expect_for_everyone("not_found")),
    RouteRow("GET /case/{case_id}", expect_for_everyone(200)),
    RouteRow("GET /", expect_for_everyone(302)),
    RouteRow("GET /latest", expect_for_everyone(302)),
    RouteRow("GET /media/previews/{case_id}.jpg", expect_for_everyone(200)),
    RouteRow("GET /terms", expect_for_everyone(200)),
    RouteRow("GET /privacy", expect_for_everyone(200)),
    RouteRow("GET /delete-account", expect_for_everyone(200)),
    RouteRow("POST /delete-account", expect_for_everyone(200), form={"email": "{email}"}),
    RouteRow(
        "POST /delete-account/confirm",
        expect_for_everyone(400),
        form={"email": "{email}", "code": "123456"},
    ),
    RouteRow("GET /editor/sign-in", expect_for_everyone(200)),
    RouteRow("POST /editor/sign-in", expect_for_everyone(200), form={"email": "{email}"}),
    RouteRow(
        "POST /editor/sign-in/code",
        expect_for_everyone(400),
        form={"email": "{email}", "code": "123456"},
    ),
    RouteRow("POST /editor/sign-out", expect_for_everyone(SIGN_IN_REDIRECT)),
]
# `slug` names a draft. A form that is saved answers 303, and one that is shown again 200 or 422.
# Without a session, a form that holds text answers 403 with that text instead of the redirect.
EDITOR_ROWS = [
    RouteRow("GET /editor/", expect_for_editor(200)),
    RouteRow("GET /editor/template", expect_for_editor(200)),
    RouteRow("GET /editor/cases/{slug}", expect_for_editor(200)),
    RouteRow("GET /editor/cases/{slug}/download", expect_for_editor(200)),
    RouteRow("POST /editor/cases/{slug}/delete", expect_for_editor(303)),
    RouteRow(
        "POST /editor/cases/{slug}/schedule", expect_for_editor(303), form={"friday": "{friday}"}
    ),
    RouteRow("POST /editor/cases/{slug}/unschedule", expect_for_editor(303)),
    RouteRow("POST /editor/cases/{slug}/release", expect_for_editor(303)),
    RouteRow("GET /editor/cases/{slug}/preview/{language}", expect_for_editor(200)),
    RouteRow("GET /editor/cases/{slug}/preview/{language}/case-file", expect_for_editor(200)),
    RouteRow(
        "GET /editor/cases/{slug}/preview/{language}/chapters/{number}", expect_for_editor(200)
    ),
    RouteRow(
        "GET /editor/cases/{slug}/preview/{language}/chapters/{number}/audio/{voice_id}",
        expect_for_editor(200),
    ),
    RouteRow("GET /editor/cases/{slug}/files/{path}", expect_for_editor(200)),
    RouteRow(
        "POST /editor/cases/{slug}/files/{path}",
        expect_for_editor(422, signed_out_outcome=403),
        form={"base_hash": "outdated", "text": "# Title"},
    ),
    RouteRow("GET /editor/cases/{slug}/verdict", expect_for_editor(200)),
    RouteRow("POST /editor/cases/{slug}/verdict", expect_for_editor(422), form={"revision": 1}),
    RouteRow(
        "POST /editor/cases/{slug}/verdict/arrange",
        expect_for_editor(200),
        form={"revision": 1, "action": "add"},
    ),
    RouteRow("GET /editor/uploads", expect_for_editor(200)),
    # Without an archive.
    RouteRow("POST /editor/uploads", expect_for_editor(400), form={"slug": "{slug}"}),
    RouteRow("GET /editor/uploads/{upload_id}", expect_for_editor(200)),
    RouteRow("GET /editor/uploads/{upload_id}/files/{path}", expect_for_editor(200)),
    RouteRow(
        "POST /editor/uploads/{upload_id}/files/{path}",
        expect_for_editor(303, signed_out_outcome=403),
        form={"text": "# Title"},
    ),
    RouteRow(
        "POST /editor/uploads/{upload_id}/omit", expect_for_editor(303), form={"path": "{path}"}
    ),
    RouteRow(
        "POST /editor/uploads/{upload_id}/confirm",
        expect_for_editor(303),
        form={"slug": "uploaded", "revision": 0},
    ),
    RouteRow("POST /editor/uploads/{upload_id}/discard", expect_for_editor(303)),
]
ROUTE_ROWS = [*API_ROWS, *PUBLIC_ROWS, *EDITOR_ROWS]
