import pytest


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
async def test_page_names_the_publisher_and_the_contact(client, settings, path):
    settings.publisher_name = "Example & Sons"
    settings.publisher_email = "help@example.com"

    page = (await client.get(path)).text

    assert "Example &amp; Sons" in page
    assert "mailto:help@example.com" in page


async def test_contact_defaults_to_the_mail_sender(client):
    assert "mailto:sign-in@example.com" in (await client.get("/privacy")).text
