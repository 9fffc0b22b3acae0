# Build from the root of the repository: docker build -f deploy/Dockerfile -t aiteam .
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --silent && mv aiteam-*.tgz /aiteam.tgz

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/aiteam.tgz,target=/tmp/aiteam.tgz \
    npm install --global /tmp/aiteam.tgz \
    && npm cache clean --force \
    && install -d -o node -g node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=15s --start-period=60s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["aiteam"]
CMD ["serve"]
