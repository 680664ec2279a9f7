from django.core.cache import cache
from django.db import DatabaseError, connection
from redis import RedisError


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def is_redis_reachable() -> bool:
    try:
        cache.get("health")
    except RedisError:
        return False
    return True
