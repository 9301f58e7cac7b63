"""Synthesized narration of the starter cases. See README.md."""
