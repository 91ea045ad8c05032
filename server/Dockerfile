# One image for the API, the workers and the scheduler. compose.yaml gives each its command.
FROM python:3.11-slim AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --no-cache
COPY src src
COPY migrations migrations
RUN poetry install --only-root

FROM python:3.11-slim
RUN useradd --system --create-home councilbook && install --directory --owner councilbook /models
COPY --from=build /app /app
ENV PATH=/app/.venv/bin:$PATH MODEL_DIRECTORY=/models PYTHONUNBUFFERED=1
USER councilbook
EXPOSE 8000
ENTRYPOINT ["councilbook"]
CMD ["run-api", "--host=0.0.0.0"]
