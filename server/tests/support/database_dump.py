from sqlalchemy import text

from councilbook.metadata import load_metadata


def dump_database(session):
    """Returns every table's rows as sorted JSON texts, by table name."""
    selects = [f"SELECT '{name}', to_jsonb({name})::text FROM {name}" for name in load_metadata().tables]
    rows_by_table = {}
    for name, row in session.execute(text(" UNION ALL ".join(selects) + " ORDER BY 1, 2")):
        rows_by_table.setdefault(name, []).append(row)
    return rows_by_table
