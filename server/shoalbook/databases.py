"""Creates and drops a PostgreSQL database, given the URL that names it."""

import click
from psycopg import Connection, Error, connect, sql
from sqlalchemy import URL

from shoalbook.config import get_settings

# A cluster that was initialized without a locale defaults to SQL_ASCII, which psycopg returns as
# bytes. Only template0 can be copied with another encoding.
CREATE_DATABASE = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


def connect_to_maintenance_database(url: URL) -> Connection:
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    return connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def create_database(url: URL) -> None:
    """Create the database unless it exists."""
    name = str(url.database)
    with connect_to_maintenance_database(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(CREATE_DATABASE.format(sql.Identifier(name)))


def drop_database(url: URL) -> None:
    name = sql.Identifier(str(url.database))
    with connect_to_maintenance_database(url) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(name))


@click.command("create-database")
def create_configured_database() -> None:
    """Create the database that DATABASE_URL names, unless it exists."""
    try:
        create_database(get_settings().sqlalchemy_url)
    except Error as error:
        cause = str(error).splitlines()[0]
        raise click.ClickException(
            f"cannot create the database in DATABASE_URL: {cause}"
        ) from error
