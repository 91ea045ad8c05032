# PostgreSQL, Redis, the object store and SMTP are external; .env holds their addresses.
name: councilbook

x-service: &service
  build: .
  env_file: .env
  restart: unless-stopped
  depends_on:
    migrate: { condition: service_completed_successfully }

services:
  migrate:
    build: .
    env_file: .env
    command: [migrate]

  download-models:
    build: .
    env_file: .env
    command: [download-models]
    volumes: ['models:/models']

  api:
    <<: *service
    command: [run-api, --host=0.0.0.0, --process-count=2]
    # Only the reverse proxy on this host can connect, so its X-Forwarded-For header is trusted.
    ports: ['127.0.0.1:8000:8000']
    environment:
      FORWARDED_ALLOW_IPS: '*'
    healthcheck:
      test: [CMD, python, -c, "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health/ready')"]
      interval: 30s

  worker:
    <<: *service
    command: [run-worker, --queue=default]

  transcription-worker:
    <<: *service
    command: [run-worker, --queue=transcription]
    volumes: ['models:/models:ro']
    depends_on:
      migrate: { condition: service_completed_successfully }
      download-models: { condition: service_completed_successfully }

  scheduler:
    <<: *service
    command: [run-scheduler]

volumes:
  models:
