from sqlalchemy import func, select

from true_crime_story.migrations.metadata import load_metadata


async def count_rows(database, table):
    """`table` is a model or a Table."""
    async with database.connect_autocommit() as connection:
        return await connection.scalar(select(func.count()).select_from(table))


async def list_rows_by_table(database):
    async with database.connect_autocommit() as connection:
        return {
            table.name: (
                await connection.execute(table.select().order_by(*table.primary_key))
            ).all()
            for table in load_metadata().sorted_tables
        }
