"""Photo upload, background processing and delivery."""
