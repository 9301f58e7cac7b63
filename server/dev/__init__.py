"""Development tooling: stand-ins, test logins and the seed. Not part of the wheel."""
