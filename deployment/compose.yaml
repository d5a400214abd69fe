name: komora

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging: { driver: local }
  # Each gateway keeps two connections open.
  ulimits: { nofile: 65536 }

x-backend: &backend
  <<: *service
  build:
    context: ..
    dockerfile: deployment/Dockerfile
  env_file: .env
  environment:
    HOST: 0.0.0.0
    PORT: 3000
    # No backend port is published, so only containers on this network reach the metrics.
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: 9464
    TRUSTED_PROXY_COUNT: 1
  init: true
  read_only: true
  cap_drop: [ALL]

services:
  api:
    <<: *backend
    deploy:
      replicas: ${API_REPLICAS:-2}
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - "fetch('http://127.0.0.1:3000/health/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"
      interval: 15s
      start_period: 60s

  worker:
    <<: *backend
    command: [node, backend/src/worker.js]
    stop_grace_period: 60s

  proxy:
    <<: *service
    image: caddy:2.11.2
    depends_on: [api]
    environment:
      API_DOMAIN: ${API_DOMAIN:?must be set in deployment/.env}
    ports:
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - proxy-data:/data

volumes:
  # Holds the TLS private key that the app pins.
  proxy-data:
