from catalog.services import load_taxa
from devserver.sample_data import load_sample_data
from surveys.models import Survey


def test_sample_data_submits_15_surveys_for_the_test_login(db):
    load_taxa()

    load_sample_data()

    surveys = Survey.objects.filter(owner__email="diver@example.org", submitted_at__isnull=False)
    assert surveys.count() == 15
