"""The stock that an account offers for sale."""
