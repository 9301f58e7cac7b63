import logging
import logging.config

import pytest
from uvicorn.config import LOGGING_CONFIG

from true_crime_story.logs import configure_logging


@pytest.fixture
def restore_loggers():
    loggers = [
        logging.getLogger(name) for name in ("", "true_crime_story", *LOGGING_CONFIG["loggers"])
    ]
    states = [(logger, logger.level, logger.handlers[:], logger.propagate) for logger in loggers]
    yield
    for logger, level, handlers, propagate in states:
        logger.setLevel(level)
        logger.handlers, logger.propagate = handlers, propagate


@pytest.mark.usefixtures("restore_loggers")
async def test_connection_logs_no_client_address(open_events, capsys):
    # uvicorn applies its own configuration before it imports the application.
    logging.config.dictConfig(LOGGING_CONFIG)
    configure_logging()

    await open_events()

    assert "127.0.0.1" not in capsys.readouterr().err
