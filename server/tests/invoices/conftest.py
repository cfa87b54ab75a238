from tests.support.party_fixtures import *  # noqa: F403
