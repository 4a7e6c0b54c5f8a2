"""Groups spans into clauses, one for each action."""
