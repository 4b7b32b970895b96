# The build context is server/.
FROM node:24-bookworm-slim AS build
WORKDIR /opt/kontor
COPY package.json package-lock.json ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src src
COPY migrations migrations
RUN npm run build && npm prune --omit=dev && rm -r src

FROM node:24-bookworm-slim
ENV NODE_ENV=production STORAGE_DIRECTORY=/var/lib/kontor
WORKDIR /opt/kontor
COPY --from=build /opt/kontor .
RUN install --directory --owner node --group node "$STORAGE_DIRECTORY"
USER node
CMD ["node", "dist/main.js"]
