# What is the same in every language. Lines that start with # are notes to you.

# The case's permanent name: lower-case letters, digits and hyphens.
# An upload with the slug of an existing case replaces that case.
slug: my-new-case
year: 1900
# How many chapters a guest can read.
free_chapter_count: 1

# Pins on the map. Leave out both coordinates to list a place without a pin.
places:
  - key: scene
    latitude: 58.288
    longitude: -7.590
    is_approximate: true

sources:
  - title: The title of a source
    publisher: Its publisher
    url: https://example.com/source

credits: Who wrote, translated and drew the case.

# Define the verdict options in the back office, after the upload.
