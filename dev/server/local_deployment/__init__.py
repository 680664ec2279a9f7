"""The production settings on loopback, for the integration suite and the benchmarks."""
