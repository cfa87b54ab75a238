import pytest

from tests.support.accounts import create_code_client


@pytest.fixture
def code_client(app):
    return create_code_client(app)
