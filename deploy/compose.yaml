# One Linux host. Media needs the host's network, so all services use it, and the private ones
# listen on loopback. See docs/how-to/deploy.md.
name: kontor

x-service: &service
    network_mode: host
    restart: unless-stopped

x-server: &server
    <<: *service
    build: { context: ../server, dockerfile: ../deploy/server.Dockerfile }
    env_file: .env
    environment:
        DATABASE_URL: postgres://kontor:${POSTGRES_PASSWORD:?}@127.0.0.1:5432/kontor
        HOST: 127.0.0.1
        JANUS_URLS: ws://127.0.0.1:8188
        MASTER_KEY: ${MASTER_KEY:?}
        PUBLIC_URL: https://${PUBLIC_HOSTNAME:?}
        TRUSTED_PROXY_COUNT: 1
        TURN_URLS: turn:${PUBLIC_HOSTNAME}:3478,turn:${PUBLIC_HOSTNAME}:3478?transport=tcp
    volumes:
        - files:/var/lib/kontor
        - ./secrets:/etc/kontor:ro

services:
    postgres:
        <<: *service
        image: postgres:17
        command: [postgres, -c, listen_addresses=127.0.0.1]
        environment:
            # The default trusts every loopback connection, which here includes the whole host.
            POSTGRES_INITDB_ARGS: --auth-host=scram-sha-256
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
            POSTGRES_USER: kontor
        healthcheck:
            test: [CMD, pg_isready, --host=127.0.0.1, --username=kontor]
            interval: 5s
            retries: 12
        shm_size: 256mb
        volumes:
            - database:/var/lib/postgresql/data

    migrate:
        <<: *server
        command: [node, dist/cli/main.js, migrate]
        depends_on:
            postgres: { condition: service_healthy }
        restart: "no"

    server:
        <<: *server
        depends_on:
            migrate: { condition: service_completed_successfully }
        healthcheck:
            test:
                - CMD
                - node
                - --eval
                - 'fetch("http://127.0.0.1:4000/ready").then((response) => process.exit(response.ok ? 0 : 1))'
        stop_grace_period: 1m

    janus:
        <<: *service
        build: { context: janus, dockerfile: ../janus.Dockerfile }
        command: [janus, --configs-folder=/etc/kontor/janus, "--apisecret=${JANUS_API_SECRET:?}"]
        volumes:
            - ./janus:/etc/kontor/janus:ro

    coturn:
        <<: *service
        image: coturn/coturn:4
        command:
            - --allowed-peer-ip=${PUBLIC_IP_ADDRESS:?}
            - --realm=${PUBLIC_HOSTNAME:?}
            - --static-auth-secret=${TURN_SECRET:?}
        volumes:
            - ./turnserver.conf:/etc/coturn/turnserver.conf:ro

    proxy:
        <<: *service
        image: caddy:2
        environment:
            PUBLIC_HOSTNAME: ${PUBLIC_HOSTNAME:?}
        volumes:
            - ./Caddyfile:/etc/caddy/Caddyfile:ro
            - ./secrets:/etc/kontor:ro

volumes:
    database:
    files:
