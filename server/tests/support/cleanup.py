from sqlalchemy import text


def delete_all_rows(runtime):
    """Every other table cascades from these."""
    with runtime.engine.begin() as connection:
        for table_name in ("organizations", "accounts", "email_challenges", "jobs"):
            connection.execute(text(f"DELETE FROM {table_name}"))
