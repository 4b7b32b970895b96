FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends janus \
    && rm -r /var/lib/apt/lists
USER nobody
