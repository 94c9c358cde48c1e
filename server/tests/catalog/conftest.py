import pytest

from tests.catalog_support import Catalog


@pytest.fixture
def catalog(runtime):
    return Catalog(runtime)
