"""Conversion of downloaded weights to the ONNX models that the pipeline runs."""
