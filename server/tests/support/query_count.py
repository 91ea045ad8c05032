from sqlalchemy import event


def count_queries(runtime, send_request):
    """Returns the number of SQL statements that run during `send_request()`, which must succeed."""
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, is_executemany):
        statements.append(statement)

    event.listen(runtime.engine, "before_cursor_execute", record_statement)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(runtime.engine, "before_cursor_execute", record_statement)
    return len(statements)
