from django.core.cache import CacheHandler

from config.settings import CACHES


def test_cache_instances_share_one_connection_pool():
    caches = [CacheHandler(CACHES)["default"] for _ in range(2)]

    first_pool, second_pool = [cache._cache.get_client().connection_pool for cache in caches]

    assert first_pool is second_pool
