"""Turns a sentence into typed spans."""
