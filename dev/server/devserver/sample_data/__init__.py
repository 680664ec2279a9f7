from devserver.sample_data.loader import load_sample_data

__all__ = ["load_sample_data"]
