"""Accounts, sign-in by emailed code, and revocable bearer tokens."""
