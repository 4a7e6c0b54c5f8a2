"""The public page of an account's listings."""
