"""The sign-in message. The Spanish, French and Indonesian texts are model-labelled."""

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils.translation.trans_real import parse_accept_lang_header

DEFAULT_LANGUAGE = "en"

TEXTS_BY_LANGUAGE = {
    "en": {
        "subject": "{code} is your Clearfathom code",
        "heading": "Your sign-in code",
        "instruction": "Enter this code in the Clearfathom app. It works once, for 10 minutes.",
        "footer": "If you did not ask for it, you can ignore this e-mail. Never share the code.",
    },
    "es": {
        "subject": "{code} es tu código de Clearfathom",
        "heading": "Tu código de acceso",
        "instruction": (
            "Escribe este código en la app de Clearfathom. Sirve una sola vez, durante 10 minutos."
        ),
        "footer": "Si no lo pediste, puedes ignorar este correo. Nunca compartas el código.",
    },
    "fr": {
        "subject": "{code} est votre code Clearfathom",
        "heading": "Votre code de connexion",
        "instruction": (
            "Saisissez ce code dans Clearfathom. Il est valable une seule fois, pendant 10 minutes."
        ),
        "footer": "Si vous n'avez rien demandé, ignorez cet e-mail. Ne partagez jamais ce code.",
    },
    "id": {
        "subject": "{code} adalah kode Clearfathom Anda",
        "heading": "Kode masuk Anda",
        "instruction": (
            "Masukkan kode ini di aplikasi Clearfathom. Kode berlaku satu kali, selama 10 menit."
        ),
        "footer": "Jika Anda tidak memintanya, abaikan email ini. Jangan bagikan kode ini.",
    },
}


def select_language(accept_language: str) -> str:
    for language_tag, _quality in parse_accept_lang_header(accept_language):
        language = language_tag.partition("-")[0]
        if language in TEXTS_BY_LANGUAGE:
            return language
    return DEFAULT_LANGUAGE


def create_sign_in_message(*, email: str, code: str, language: str) -> EmailMultiAlternatives:
    texts = TEXTS_BY_LANGUAGE[language]
    context = {**texts, "code": code, "language": language}
    message = EmailMultiAlternatives(
        subject=texts["subject"].format(code=code),
        body=render_to_string("users/sign_in_code.txt", context),
        to=[email],
    )
    message.attach_alternative(render_to_string("users/sign_in_code.html", context), "text/html")
    return message
