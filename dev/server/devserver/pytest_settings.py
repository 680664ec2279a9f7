"""The dev settings, with the production rate limits and without Redis."""

import os

# Each test clears the cache, which would flush the Redis database at REDIS_URL.
os.environ.pop("REDIS_URL", None)

from devserver import settings as development
from devserver.settings import *

# isort: split
from config import settings as production

RATE_LIMITS = production.RATE_LIMITS
REST_FRAMEWORK = {**development.REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
