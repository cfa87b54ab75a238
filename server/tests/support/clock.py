from datetime import datetime, timedelta

import time_machine


def set_clock(instant):
    """Set the server's clock to a past ISO `instant`. Tokens issued before the block stay valid."""
    return time_machine.travel(datetime.fromisoformat(instant).timestamp())


def advance_clock(**duration):
    return time_machine.travel(timedelta(**duration))
