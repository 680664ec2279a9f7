from django.db.models import CheckConstraint, Q, TextChoices


def build_range_check(field_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(
        name=f"%(class)s_{field_name}_range",
        condition=Q((f"{field_name}__range", (minimum, maximum))),
    )


def build_choice_check(field_name: str, choices: type[TextChoices]) -> CheckConstraint:
    return CheckConstraint(
        name=f"%(class)s_{field_name}_choice",
        condition=Q((f"{field_name}__in", choices.values)),
    )
