# One image for the API, the worker and the admin command. Build it from the repository root.
FROM node:20-bookworm-slim

ENV NODE_ENV=production
# With Node's default heap limit on a large host, V8 lets far more garbage accumulate.
ENV NODE_OPTIONS=--max-old-space-size=1024
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY domain/package.json domain/
COPY backend/package.json backend/
RUN npm ci --workspace backend --workspace domain --omit dev --ignore-scripts \
  && npm cache clean --force

COPY domain/src domain/src
COPY database/migrations database/migrations
COPY backend/openapi.yaml backend/
COPY backend/openapi backend/openapi
COPY backend/src backend/src

USER node
CMD ["node", "backend/src/server.js"]
