FROM node:20-bookworm-slim
WORKDIR /wordwren

COPY .npmrc package.json package-lock.json ./
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace server --workspace core && npm cache clean --force

COPY core core
COPY server server

RUN install -d -o node /data
ENV DATA_DIR=/data
VOLUME /data
USER node
WORKDIR /wordwren/server
EXPOSE 3000
CMD ["node", "--import", "tsx", "src/main.ts"]
