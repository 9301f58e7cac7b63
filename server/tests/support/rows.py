from sqlalchemy import func, select


async def count_rows(database, table):
    """`table` is a model or a Table."""
    async with database.connect_autocommit() as connection:
        return await connection.scalar(select(func.count()).select_from(table))
