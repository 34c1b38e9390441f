FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --ignore-scripts

FROM node:24-bookworm-slim
COPY --from=build /source/monitor-fiscal-*.tgz /tmp/
RUN npm install -g /tmp/monitor-fiscal-*.tgz && rm /tmp/*.tgz && install -d -o node /data
USER node
# Give it DATABASE_URL, PUBLIC_URL, and a certificate or TLS_PROXY: see docs/operating.md.
ENV HOST=0.0.0.0 DATA_DIR=/data
EXPOSE 3000
ENTRYPOINT ["monitor-fiscal"]
CMD ["serve"]
