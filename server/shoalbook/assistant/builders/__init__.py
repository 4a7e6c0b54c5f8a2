"""Builds the operations of a clause. There is one builder for each intent."""
