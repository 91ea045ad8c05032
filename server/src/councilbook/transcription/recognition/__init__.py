"""Speech to text for one turn."""
