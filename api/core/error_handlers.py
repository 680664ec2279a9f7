"""Gives every error the shape {type, errors: [{code, detail, attr}]}, inside and outside DRF."""

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors import handler
from rest_framework.exceptions import APIException, NotFound, ParseError
from rest_framework.status import is_client_error

from core.errors import PayloadTooLarge


class ExceptionHandler(handler.ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return PayloadTooLarge()
        if isinstance(exc, TooManyFieldsSent):
            return ParseError("The query string has too many parameters.")
        return super().convert_known_exceptions(exc)


def format_error(error: APIException) -> dict[str, object]:
    return {
        "type": "client_error" if is_client_error(error.status_code) else "server_error",
        "errors": [{"code": error.get_codes(), "detail": error.detail, "attr": None}],
    }


def _create_error_response(error: APIException) -> JsonResponse:
    return JsonResponse(format_error(error), status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_error_response(ParseError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_error_response(NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _create_error_response(APIException())
