# The English text around the chapters. For another language, copy the whole en folder to
# ar, de, ja or ru, and translate the text after each colon. Keep the keys and dates as they are.
# Put quotation marks around text that has a colon or a number sign.

title: The title of the case
summary: One sentence that makes a reader open it.
location: Country or region
content_note: What a reader might prefer to be warned of. Delete this line if there is nothing.
cover_alt: What the cover shows, for readers who can't see it.

evidence:
  - key: first-clue
    title: A piece of evidence
    description: What was found, where, and why it matters.

timeline:
  - date: 1900-12-26
    event: What happened that day. A date can also be 1900-12 or 1900.

# One entry for each place in the top case.yaml.
places:
  scene:
    name: The name of the place
    description: What happened there.

theories:
  - key: first-theory
    title: A theory
    summary: What it says happened.
    for:
      - A point in its favour.
    against:
      - A point against it.
